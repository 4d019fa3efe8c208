import type { ClientPorts } from '@debris/client/ports';
import type { ComponentType } from 'react';
import type { MapProvider } from './map/map-provider';

export interface CodeScannerProps {
  /** Called for each QR code in view, perhaps many times a second. */
  onCode(text: string): void;
}

/** What an entry point hands to `createApp`. */
export interface AppPorts extends ClientPorts {
  map: MapProvider;
  /** A camera view that fills its parent and asks for its own permission. Null without one. */
  CodeScanner: ComponentType<CodeScannerProps> | null;
  /** Whether screens follow the browser's address bar. */
  usesUrls: boolean;
}
