import { create } from 'zustand';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Asked extends Question {
  answer: (confirmed: boolean) => void;
}

export const useConfirmation = create<{ asked: Asked | null }>(() => ({ asked: null }));

/** Shows a dialog, and resolves to false when it is dismissed or replaced. */
export function askToConfirm(question: Question): Promise<boolean> {
  useConfirmation.getState().asked?.answer(false);
  return new Promise(resolve => {
    const answer = (confirmed: boolean) => {
      useConfirmation.setState({ asked: null });
      resolve(confirmed);
    };
    useConfirmation.setState({ asked: { ...question, answer } });
  });
}
