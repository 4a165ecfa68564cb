import type { ComponentType, ReactNode } from 'react';
import { DocumentRegistryProvider } from './DocumentRegistryProvider';

/** The providers of state that outlives a screen, outermost first. */
const PROVIDERS: ComponentType<{ children: ReactNode }>[] = [DocumentRegistryProvider];

export function FeatureProviders({ children }: { children: ReactNode }): ReactNode {
  return PROVIDERS.reduceRight<ReactNode>((content, Provider) => <Provider>{content}</Provider>, children);
}
