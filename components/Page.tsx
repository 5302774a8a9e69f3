import {
  createContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { KeyboardAvoidingView, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layout } from '../styles/layoutStyles';
import { useSurfaceStyles } from '../styles/surfaceStyles';
import { TapGate } from './TapGate';

export const PageHeight = createContext(0);

/** The part of the screen that the system's bars and the keyboard leave free. */
export function Page({ children }: PropsWithChildren): ReactElement {
  const [height, setHeight] = useState(useWindowDimensions().height);
  return (
    <SafeAreaView style={useSurfaceStyles().page}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <TapGate onLayout={event => setHeight(event.nativeEvent.layout.height)}>
          <PageHeight value={height}>{children}</PageHeight>
        </TapGate>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
