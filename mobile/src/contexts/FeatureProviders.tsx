import type { ComponentType, ReactNode } from 'react';
import { BackupProvider } from './BackupContext';
import { DocumentRegistryProvider } from './DocumentRegistryProvider';
import { PalmRejectionProvider } from './PalmRejectionProvider';
import { DownloadsProvider } from './DownloadsContext';
import { TextIndexerProvider } from './TextIndexerProvider';
import { ToolProvider } from './ToolProvider';

/** The providers of state that outlives a screen, outermost first. */
const PROVIDERS: ComponentType<{ children: ReactNode }>[] = [
  DocumentRegistryProvider,
  BackupProvider,
  PalmRejectionProvider,
  TextIndexerProvider,
  ToolProvider,
  DownloadsProvider,
];

export function FeatureProviders({ children }: { children: ReactNode }): ReactNode {
  return PROVIDERS.reduceRight<ReactNode>((content, Provider) => <Provider>{content}</Provider>, children);
}
