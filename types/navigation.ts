import type { Basis, Id, ScanSubject, Source } from './records';

/** Each screen, and what it is opened with. */
export type Routes = {
  Home: undefined;
  Product: { productId: Id; basis?: Basis };
  Scan: { subject: ScanSubject; merchant: string };
  Checklist: undefined;
  Review: undefined;
  Saved: { source: Source; priceIds: readonly Id[]; outOf: number };
  Merchants: undefined;
  Settings: undefined;
};

export interface ScreenProps<Name extends keyof Routes> {
  route: { params: Routes[Name] };
}
