import type { StackScreens } from '../routes';
import { ConverterScreen } from './ConverterScreen';
import { DivinationScreen } from './DivinationScreen';
import { GoodDaysScreen } from './GoodDaysScreen';
import { SolarTermsScreen } from './SolarTermsScreen';

export { ToolsScreen } from './ToolsScreen';

export const toolScreens: StackScreens = {
  Divination: DivinationScreen,
  SolarTerms: SolarTermsScreen,
  GoodDays: GoodDaysScreen,
  Converter: ConverterScreen,
};
