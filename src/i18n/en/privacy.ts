import type { Translation } from '../words';
import type { privacy as original } from '../zh-Hant/privacy';

export const privacy: Translation<typeof original> = {
  title: 'Privacy statement',
  sections: {
    device: {
      title: 'Your data stays on your device',
      body: 'Profiles, charts, readings, pairings, conversations and settings are stored only on this device, and there is no account. The almanac, charts, tools and PDFs are all made on the device. A PDF leaves it only when you share it.',
    },
    sent: {
      title: 'What is sent',
      body: 'Only when you ask for a reading, a pairing or a follow-up does the app send our server the name, gender, birth data (with the time zone and longitude of a chosen birthplace), computed chart, language, today’s date and the type of pairing. A follow-up also sends your question, the earlier reading and the last 10 messages. Updating holidays sends only a region and a year.',
    },
    model: {
      title: 'Who writes the text',
      body: 'Our server passes the name, the facts drawn from the birth data and chart, and what a follow-up holds to a language-model server chosen by the operator. A third party may run that server, and whether it keeps data depends on its terms with the operator. Text labelled as written from rules never reaches a model.',
    },
    stored: {
      title: 'What the server keeps',
      body: 'The server neither stores nor logs names, birth data, charts, questions or readings. It keeps only purchase receipts (the transaction id, product, time and the random id of the item that a pass is for) and each item’s recent count of follow-ups.',
    },
    limits: {
      title: 'Device id and network address',
      body: 'Each install makes a random device id, which is sent with readings, pairings, follow-ups and purchases. The server holds that id and your network address in memory only, to limit how often it is asked, and writes neither to its database or logs. The operator’s host or network may keep connection logs of its own.',
    },
    tracking: {
      title: 'No tracking',
      body: 'The app has no analytics and no ad tracking, and does not read your location, camera or contacts.',
    },
    deleting: {
      title: 'Deleting your data',
      body: '“Delete all data” in Settings removes everything on the device except purchase receipts, which are kept so that you can restore your purchases.',
    },
  },
};
