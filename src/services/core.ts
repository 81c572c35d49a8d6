import type { ComponentType } from 'react';
import type { KeyValueStorage } from '../domain/offline/storage';

export interface NetworkMonitor {
  /** Reports the current state and each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface Haptics {
  triggerFeedback(kind: 'selection' | 'success'): void;
}

export interface TextSharer {
  shareText(title: string, text: string): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange(value: Date): void;
  onDismiss(): void;
}

export interface DateTimePickerService {
  /** A `dialog` picker has its own buttons. An `inline` picker is shown in a sheet. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}

export interface CoreServices {
  storage: KeyValueStorage;
  network: NetworkMonitor;
  haptics: Haptics;
  textSharer: TextSharer;
  dateTimePicker: DateTimePickerService;
}
