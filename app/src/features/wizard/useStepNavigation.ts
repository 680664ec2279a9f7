import { router, useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { WIZARD_STEPS, type WizardStep } from '../../models/draft/draft';
import { useDraft } from './useDraft';

/**
 * The returned function makes the stack hold exactly the steps up to the given one, so that the
 * system's back action always goes back one step. Mounted steps keep their state.
 */
export function useOpenStep(): (step: WizardStep) => void {
  const navigation = useNavigation();
  const draftId = useDraft(({ id }) => id);
  return useCallback(
    (step) => {
      Keyboard.dismiss();
      navigation.dispatch((state) => {
        const index = WIZARD_STEPS.indexOf(step);
        const routes = WIZARD_STEPS.slice(0, index + 1).map(
          (name) =>
            state.routes.find((route) => route.name === name) ?? { name, params: { draftId } },
        );
        return CommonActions.reset({ ...state, index, routes });
      });
    },
    [navigation, draftId],
  );
}

/** The returned function replaces the steps, so that back cannot reopen a submitted form. */
export function useOpenConfirmation(): () => void {
  const navigation = useNavigation();
  const draftId = useDraft(({ id }) => id);
  return useCallback(() => {
    const routes = [{ name: 'confirmation', params: { draftId } }];
    navigation.dispatch(CommonActions.reset({ index: 0, routes }));
  }, [navigation, draftId]);
}

/** The returned function goes back to the screen that opened the wizard. */
export function useCloseWizard(): () => void {
  const rootNavigation = useNavigation().getParent();
  return () => {
    Keyboard.dismiss();
    if (rootNavigation?.canGoBack()) {
      rootNavigation.goBack();
    } else {
      router.replace('/');
    }
  };
}
