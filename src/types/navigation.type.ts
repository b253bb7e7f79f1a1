import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RecognizedPhoto } from './camera.type';
import type { CatalogItem } from './catalog.type';
import type { ParsedLabel } from './label.type';
import type { Medicine } from './medicine.type';
import type { IntakeBasis } from './nutrient.type';
import type { LocalDate } from './primitive.type';
import type { Gtin, ProductSummary } from './product.type';
import type { Demographics } from './profile.type';
import type { ExportFile } from './services.type';

/** What is known about a new supplement before its label is read. */
export interface SupplementIdentity {
  name: string;
  barcode?: Gtin;
}

interface ProductSource {
  kind: 'product';
  product: ProductSummary;
  label: ParsedLabel;
}

/** Where the editor takes its initial values from. A catalog `item` carries the typed name and strength. */
export type EditorSource =
  | ({ kind: 'custom' } & SupplementIdentity)
  | { kind: 'catalog'; item: CatalogItem }
  | ({ kind: 'label'; label: ParsedLabel } & SupplementIdentity)
  | (ProductSource & { barcode?: Gtin })
  | { kind: 'existing'; supplementId: string };

/** What the label check reads. The check deletes its photos when it closes. */
export type LabelSource =
  | { kind: 'text'; label: ParsedLabel }
  | { kind: 'photos'; photos: RecognizedPhoto[] }
  | ProductSource;

export type EditorRoutes = {
  EditorOverview: undefined;
  LabelEditor: undefined;
};

export type TabRoutes = {
  Today: undefined;
  Nutrients: { basis: IntakeBasis } | undefined;
  Supplements: undefined;
  History: undefined;
};

export type StackRoutes = {
  Launch: undefined;
  Recovery: undefined;
  Paywall: undefined;
  Welcome: undefined;
  OnboardingDisclaimer: undefined;
  OnboardingProfile: undefined;
  /** Has no parameters after a restore, which supplies the profile. */
  OnboardingNotifications: { demographics: Demographics } | undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Catalog: undefined;
  BarcodeScan: undefined;
  PasteLabel: SupplementIdentity;
  /** `earlierPhotos` show other parts of the same label. */
  LabelPhoto: SupplementIdentity & { earlierPhotos: RecognizedPhoto[] };
  LabelCheck: SupplementIdentity & { source: LabelSource };
  SupplementEditor: EditorSource;
  SupplementDetail: { supplementId: string };
  HistoryDay: { date: LocalDate };
  StockHistory: { supplementId: string };
  Organizer: undefined;
  ShoppingList: undefined;
  NutrientDetail: { nutrientId: string; basis?: IntakeBasis };
  TimingPlanner: undefined;
  SafetyCheck: undefined;
  Medicines: undefined;
  MedicineSearch: { query: string } | undefined;
  /** The stored medicine, or a new one that is not yet saved. */
  Medicine: Medicine;
  Settings: undefined;
  EditProfile: undefined;
  About: undefined;
  Report: undefined;
  ReportPreview: { file: ExportFile };
  Backup: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = BottomTabScreenProps<
  TabRoutes,
  Name
>;
