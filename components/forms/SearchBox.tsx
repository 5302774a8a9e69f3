import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { LIMITS } from '../../constants/limits';
import { useFormStyles } from '../../styles/formStyles';
import { usePalette } from '../../styles/stylesFor';
import { textStyles, thaiFontFor } from '../../styles/textStyles';
import { GlyphButton } from '../buttons/GlyphButton';
import { Glyph } from '../Glyph';

interface Props {
  label: string;
  query: string;
  onChange(query: string): void;
}

export function SearchBox({ label, query, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useFormStyles();
  return (
    <View style={styles.search}>
      <Glyph name="magnify" colour="placeholder" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().placeholder}
        value={query}
        maxLength={LIMITS.productName}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          textStyles.field,
          thaiFontFor(query, 'field'),
          styles.input,
          styles.searchInput,
        ]}
        onChangeText={onChange}
      />
      {query !== '' && (
        <GlyphButton
          icon="close"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
