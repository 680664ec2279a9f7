import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../src/lib/i18n';

/** Returns the result of a hook that needs no provider but i18next's. */
export function renderHookInLanguage<Result>(useHook: () => Result, languageTag: string) {
  const i18n = createI18n(languageTag);
  const { result } = renderHook(useHook, {
    wrapper: ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>,
  });
  return result.current;
}
