import type { StackScreens } from '../routes';
import { ConverterScreen } from './ConverterScreen';
import { DivinationScreen } from './DivinationScreen';
import { SolarTermsScreen } from './SolarTermsScreen';

export { ToolsScreen } from './ToolsScreen';

export const toolScreens: StackScreens = {
  Divination: DivinationScreen,
  SolarTerms: SolarTermsScreen,
  Converter: ConverterScreen,
};
