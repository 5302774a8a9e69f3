import type { ReactElement } from 'react';
import { layout } from '../styles/layoutStyles';
import { Words } from './Words';

interface Props {
  kind?: 'title' | 'heading';
  children: string;
}

export function Heading({ kind = 'heading', children }: Props): ReactElement {
  return (
    <Words role="heading" kind={kind} colour="primary" style={layout.stretch}>
      {children}
    </Words>
  );
}
