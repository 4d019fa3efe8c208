import { createContext, use, type ReactNode } from 'react';

export interface Question {
  title: string;
  message?: string;
  /** The words on the button that goes ahead. */
  confirm?: string;
  cancel?: string;
  /** Going ahead cannot be undone. */
  danger?: boolean;
}

export interface Dialogs {
  confirm(question: Question): Promise<boolean>;
  /** An amber warning that the user may continue past. */
  warn(question: Question): Promise<boolean>;
  /** Null if the user cancels. */
  askReason(question: Question): Promise<string | null>;
  tell(statement: Pick<Question, 'title' | 'message' | 'danger'>): Promise<void>;
}

export const DialogsContext = createContext<Dialogs | null>(null);

/** Every sheet renders this, because on iOS a dialog outside the sheet's modal is hidden by it. */
export const DialogOutletContext = createContext<ReactNode>(null);

export function useDialogs(): Dialogs {
  const dialogs = use(DialogsContext);
  if (!dialogs) throw new Error('Dialogs need a DialogHost above them');
  return dialogs;
}
