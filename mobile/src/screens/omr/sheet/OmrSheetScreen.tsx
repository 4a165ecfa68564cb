import type { ReactNode } from 'react';
import type { StackRoutes, StackScreenProps } from '../../routes';
import { SessionProvider, useSessionValue } from '../SessionContext';
import { CardPanel } from './CardPanel';
import { SheetFrame } from './SheetFrame';
import { SheetWithPaper } from './SheetWithPaper';

function SheetContent(params: StackRoutes['OmrSheet']): ReactNode {
  const documentId = useSessionValue((session) => session.documentId);
  if (documentId !== null) return <SheetWithPaper {...params} documentId={documentId} />;
  return (
    <SheetFrame>
      <CardPanel position="alone" initialIndex={params.questionIndex} />
    </SheetFrame>
  );
}

export function OmrSheetScreen({ route: { params } }: StackScreenProps<'OmrSheet'>): ReactNode {
  return (
    <SessionProvider sessionId={params.sessionId}>
      <SheetContent {...params} />
    </SessionProvider>
  );
}
