export interface SampleNote {
  title: string;
  hoursAgo: number;
  tagNames: string[];
  /** Sentences, grouped into paragraphs. A pause follows each paragraph. */
  paragraphs: string[][];
}

export const SAMPLE_NOTES: SampleNote[] = [
  {
    title: 'Launch review',
    hoursAgo: 1,
    tagNames: ['product'],
    paragraphs: [
      [
        'The onboarding numbers came in this morning.',
        'Most people finish their first recording in under a minute.',
        'So I would keep the first screen as it is and spend the week on search.',
      ],
      [
        'Agreed. Can we have it ready before the beta goes out on Friday?',
        'Yes, if the invitations wait until Thursday evening.',
        'Then let’s do that. I will write the release notes today.',
      ],
      [
        'One more thing: support has had three questions about exports.',
        'We need to add a subtitle example to the help page before Friday.',
      ],
    ],
  },
  {
    title: 'Pricing page ideas',
    hoursAgo: 3,
    tagNames: ['ideas', 'product'],
    paragraphs: [
      [
        'Lead with the yearly price, and move the comparison table below the quotes.',
        'People compare minutes, so say how many lectures or meetings that is.',
        'We should test a shorter headline next week.',
      ],
    ],
  },
  {
    title: 'Cell biology, week 6',
    hoursAgo: 26,
    tagNames: ['lecture'],
    paragraphs: [
      [
        'Today we follow a protein from the ribosome to the membrane, one step at a time.',
        'A signal sequence guides the growing chain into the endoplasmic reticulum.',
        'There it folds, and sugars are attached to it.',
      ],
      [
        'Next, small vesicles carry it to the Golgi apparatus, where it is sorted.',
        'Finally, the vesicle fuses with the outer membrane and releases its contents.',
        'Please read chapter twelve before next week.',
      ],
    ],
  },
  {
    title: 'Harbour interview',
    hoursAgo: 30,
    tagNames: ['interview'],
    paragraphs: [
      [
        'How has the harbour changed since the new terminal opened?',
        'We handle twice the cargo with the same number of berths.',
        'But the fishing boats lost the northern pier, and that still hurts.',
      ],
      ['What would you ask of the council?', 'Dredge the channel before the winter storms.'],
    ],
  },
  {
    title: 'Cell biology, week 4',
    hoursAgo: 15 * 24,
    tagNames: ['lecture'],
    paragraphs: [
      [
        'The question for today is why a membrane stays fluid in the cold.',
        'Unsaturated fatty acids have kinks, so they cannot pack tightly.',
        'Cholesterol works in both directions, as a buffer against temperature.',
      ],
    ],
  },
];
