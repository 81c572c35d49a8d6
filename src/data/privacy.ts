export interface PrivacyItem {
  title: string;
  text: string;
}

export const STORED_PLAYER_DATA = {
  details: {
    title: 'Details',
    text: 'Name, email, time zone, birth year and racket hand. Rating and weight, if entered.',
  },
  wellness: {
    title: 'Wellness and injuries',
    text: 'Daily answers, notes, readiness scores and injury reports.',
  },
  health: {
    title: 'Watch data, only with permission',
    text: 'Daily heart rate variability, resting heart rate, VO2 max, active calories, sleep and steps.',
  },
  training: {
    title: 'Training, food and drink',
    text: "Sessions, competitions, attendance, coaches' scores, drinks, and foods to avoid.",
  },
  video: {
    title: 'Videos',
    text: 'Stroke clips with their comments and drawings. The location tag is removed before upload.',
  },
  assistant: {
    title: 'Questions to the assistant',
    text: 'Each goes to an AI service with 7 days of load and readiness. The app adds no name, email or note.',
  },
} satisfies Record<string, PrivacyItem>;

export const STORED_ADULT_DATA = {
  details: {
    title: 'Details and what you write',
    text: 'Name, email, time zone, role, academy and family links, assistant chats, and feedback to players. A director sees the email of a coach who asks to join.',
  },
  assessments: {
    title: 'Parent assessments',
    text: 'Answers, scores and guidance. An AI service writes the guidance without being told your name.',
  },
} satisfies Record<string, PrivacyItem>;

export const DATA_AUDIENCES = {
  parents: {
    title: 'Parents',
    text: "A parent sees a player's data only after the player accepts their link.",
  },
  staff: {
    title: 'Coaches',
    text: "The coaches of a player's groups and the academy's director. After a player leaves, they keep only the group scores that they gave.",
  },
  author: {
    title: 'Only the writer',
    text: 'Assistant chats and parent assessments are never shown to anyone else in the app.',
  },
} satisfies Record<string, PrivacyItem>;

export const DATA_CONTROLS = {
  approval: {
    title: 'Players under 13',
    text: 'A parent or guardian approves first. Their email and the date are kept, and coaches never see them.',
  },
  deletion: {
    title: 'Deleting everything',
    text: 'Delete account, in Profile, removes the records, the videos and the sign-in for good.',
  },
} satisfies Record<string, PrivacyItem>;
