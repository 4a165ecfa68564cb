import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createDocumentRegistry, type DocumentRegistry } from '../stores/documentRegistry';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

const [DocumentRegistryContext, useDocumentRegistry] =
  createRequiredContext<DocumentRegistry>('DocumentRegistryContext');

export { useDocumentRegistry };

export function DocumentRegistryProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [registry] = useState(() => createDocumentRegistry(services));

  useEffect(() => {
    // Leaving may be the last chance to save, and returning often follows freeing some storage.
    const subscription = AppState.addEventListener('change', () => void registry.flushAllEdits());
    return () => subscription.remove();
  }, [registry]);

  return <DocumentRegistryContext value={registry}>{children}</DocumentRegistryContext>;
}
