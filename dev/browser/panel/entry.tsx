import { type ComponentType, type ReactNode, useSyncExternalStore } from 'react';
import { createRoot } from 'react-dom/client';
import { DEMO_PASSWORD } from '../../config';
import { DEMO_PEOPLE, getDemoEmail } from '../../seed/people';
import type { DevSetting } from '../devSetting';
import { restartApp } from './phoneFrame';

const settings = Object.values(
  import.meta.glob<Record<string, DevSetting<string>>>('../*/settings.ts', { eager: true }),
).flatMap(module => Object.values(module));
const sections = Object.entries(
  import.meta.glob<ComponentType>('../*/PanelSection.tsx', { eager: true, import: 'PanelSection' }),
);

function SettingSelect({ setting }: { setting: DevSetting<string> }): ReactNode {
  const value = useSyncExternalStore(setting.subscribe, setting.getValue);
  return (
    <label>
      {setting.label}
      <select value={value} onChange={event => setting.setValue(event.target.value)}>
        {Object.entries(setting.options).map(([optionValue, label]) => (
          <option key={optionValue} value={optionValue}>
            {label}
          </option>
        ))}
      </select>
    </label>
  );
}

function Panel(): ReactNode {
  return (
    <>
      <h1>Rallyform preview</h1>
      <p>This panel and its data exist only in development.</p>
      <h2>Demo accounts</h2>
      <div className="grid">
        {DEMO_PEOPLE.filter(person => person.panelLabel).map(person => (
          <button
            key={person.id}
            title={getDemoEmail(person.id)}
            onClick={() => restartApp({ account: getDemoEmail(person.id) })}
          >
            {person.displayName}
            <small>{person.panelLabel}</small>
          </button>
        ))}
      </div>
      <p>
        Or sign in as {getDemoEmail('maya')} with the password {DEMO_PASSWORD}.
      </p>
      {sections.map(([filePath, Section]) => (
        <Section key={filePath} />
      ))}
      <h2>Device and faults</h2>
      {settings.map(setting => (
        <SettingSelect key={setting.label} setting={setting} />
      ))}
      <button onClick={() => restartApp()}>Restart the app</button>
    </>
  );
}

createRoot(document.getElementById('panel')!).render(<Panel />);
