import type { ComponentType, ReactNode } from 'react';

/** The providers of state that outlives a screen, outermost first. */
const PROVIDERS: ComponentType<{ children: ReactNode }>[] = [];

export function FeatureProviders({ children }: { children: ReactNode }): ReactNode {
  return PROVIDERS.reduceRight<ReactNode>((content, Provider) => <Provider>{content}</Provider>, children);
}
