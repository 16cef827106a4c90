// Asks a yes-or-no question over any screen, from the middle of an action.

import { useCallback, useRef, useState, type PropsWithChildren } from 'react';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { shieldLastTap } from './TapShield';
import { requiredContext } from './requiredContext';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel: string;
}

const [QuestionContext, useAsk] =
  requiredContext<(question: Question) => Promise<boolean>>('question');

export { useAsk };

export function QuestionProvider({ children }: PropsWithChildren) {
  // An answered question stays, so that its sheet can fade out.
  const [question, setQuestion] = useState<Question>();
  const [visible, setVisible] = useState(false);
  const settle = useRef<(isYes: boolean) => void>(undefined);

  const ask = useCallback((next: Question) => {
    settle.current?.(false);
    shieldLastTap();
    setQuestion(next);
    setVisible(true);
    return new Promise<boolean>(resolve => (settle.current = resolve));
  }, []);

  function answer(isYes: boolean) {
    setVisible(false);
    settle.current?.(isYes);
  }

  return (
    <QuestionContext value={ask}>
      {children}
      {question && (
        <ConfirmSheet
          {...question}
          visible={visible}
          onConfirm={() => answer(true)}
          onClose={() => answer(false)}
        />
      )}
    </QuestionContext>
  );
}
