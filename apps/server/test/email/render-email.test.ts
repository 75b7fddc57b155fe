import { expect, test } from 'vitest';
import { renderEmail } from '../../src/email/render-email';

test('puts every part of the content in the plain-text part', () => {
  const { text } = renderEmail('Maple Court', {
    subject: 'March dues for Unit 4B',
    heading: 'March dues',
    highlight: '$200.00',
    quote: 'Thank you,\nGrace',
    paragraphs: ['This is now on your account.'],
    items: [{ title: 'Pool gate', detail: 'Open 8 days' }],
    details: [
      { label: 'Home', value: 'Unit 4B' },
      { label: 'Due', value: 'March 1, 2027' },
    ],
    action: { label: 'Open', url: 'https://hoa.example.com/open' },
    unsubscribe: { label: 'Unsubscribe', url: 'https://hoa.example.com/unsubscribe' },
  });

  expect(text.split('\n\n')).toEqual([
    'March dues',
    '$200.00',
    '> Thank you,\n> Grace',
    'This is now on your account.',
    '- Pool gate (Open 8 days)',
    'Home: Unit 4B\nDue: March 1, 2027',
    'Open: https://hoa.example.com/open',
    '-- \nMaple Court',
    'Unsubscribe: https://hoa.example.com/unsubscribe',
  ]);
});

test('escapes markup in every value of the HTML part', () => {
  const markup = '"><marquee>';
  const link = { label: markup, url: markup };

  const { html } = renderEmail(markup, {
    subject: markup,
    heading: markup,
    highlight: markup,
    quote: markup,
    paragraphs: [markup],
    items: [{ title: markup, detail: markup }],
    details: [{ label: markup, value: markup }],
    action: link,
    unsubscribe: link,
  });

  expect(html).toContain('&quot;&gt;&lt;marquee&gt;');
  expect(html).not.toContain('<marquee>');
});

test("keeps a paragraph's line breaks in the HTML part", () => {
  const { html } = renderEmail('Maple Court', {
    subject: 'Pool',
    heading: 'Pool',
    paragraphs: ['Open\r\n9 to 5'],
  });

  expect(html).toContain('Open<br>9 to 5');
});
