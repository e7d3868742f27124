import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** Holds the state of a code step that replaces a screen's form. Going back returns to that form. */
export function useCodeStep<Step>() {
  const navigation = useNavigation();
  const [codeStep, setCodeStep] = useState<Step | null>(null);

  usePreventRemove(codeStep !== null, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setCodeStep(null);
    else navigation.dispatch(action);
  });

  return { codeStep, openCodeStep: setCodeStep, closeCodeStep: () => setCodeStep(null) };
}
