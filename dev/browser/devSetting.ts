/** A switch of the preview panel. The panel lists every export of each area's `settings.ts`. */
export interface DevSetting<Value extends string> {
  label: string;
  options: Record<Value, string>;
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: () => void): () => void;
}

/** Stores the value in localStorage, which the panel and the app share. The first option is the default. */
export function defineDevSetting<Value extends string>(
  name: string,
  label: string,
  options: Record<Value, string>,
): DevSetting<Value> {
  const key = `dev:${name}`;
  return {
    label,
    options,
    getValue: () => (localStorage.getItem(key) ?? Object.keys(options)[0]) as Value,
    setValue(value) {
      localStorage.setItem(key, value);
      // The browser sends the storage event only to other documents.
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    subscribe(listener) {
      const handleStorage = (event: StorageEvent): unknown => event.key === key && listener();
      window.addEventListener('storage', handleStorage);
      return () => window.removeEventListener('storage', handleStorage);
    },
  };
}
