import { resolveLanguage, type Language } from '../domain/language';
import { useServices, useSettings } from './useAppContext';

export function useLanguage(): Language {
  const chosenLanguage = useSettings((settings) => settings.language);
  return resolveLanguage(chosenLanguage, useServices().deviceLanguageCode);
}
