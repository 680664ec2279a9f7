import type { ComponentProps, ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useErrorMessage } from './useErrorMessage';

interface ErrorNoticeProps extends Pick<ComponentProps<typeof Notice>, 'action'> {
  /** Nothing is rendered for null. */
  error: Error | null;
}

export function ErrorNotice({ error, action }: ErrorNoticeProps): ReactNode {
  const getErrorMessage = useErrorMessage();
  return error && <Notice tone="danger" message={getErrorMessage(error)} action={action} />;
}
