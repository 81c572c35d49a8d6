import type { ReactNode } from 'react';
import { IntroCard } from '../../components/account/IntroCard';
import { type IconSource, ListGroup, ListRow, Screen, Section } from '../../components/ui';
import {
  DATA_AUDIENCES,
  DATA_CONTROLS,
  type PrivacyItem,
  STORED_ADULT_DATA,
  STORED_PLAYER_DATA,
} from '../../data/privacy';

const ICONS = {
  parents: 'heart',
  staff: 'academy',
  author: 'lock',
  details: 'person',
  wellness: 'gauge',
  health: 'watch',
  training: 'calendar',
  video: 'video',
  assistant: 'chat',
  assessments: 'clipboard',
  approval: 'shield',
  deletion: 'trash',
} satisfies Record<string, IconSource>;

type Topic = keyof typeof ICONS;

const SECTIONS: [title: string, items: Partial<Record<Topic, PrivacyItem>>][] = [
  ['Who can see it', DATA_AUDIENCES],
  ['Stored about players', STORED_PLAYER_DATA],
  ['Stored about parents and coaches', STORED_ADULT_DATA],
  ['Your say', DATA_CONTROLS],
];

/** Also opens while signed out, so it reads no account data. */
export function PrivacyScreen(): ReactNode {
  return (
    <Screen title="Privacy">
      <IntroCard
        icon="shield"
        title="For you, your family and your coaches"
        message="Other players never see your health data or videos. The app has no adverts and no trackers."
      />
      {SECTIONS.map(([sectionTitle, items]) => (
        <Section key={sectionTitle} title={sectionTitle}>
          <ListGroup>
            {Object.entries(items).map(([topic, { title, text }]) => (
              <ListRow key={topic} icon={ICONS[topic as Topic]} title={title} subtitle={text} />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
