export const MEETING_TITLE = 'Launch review';
export const MEETING_LINES = [
  'The onboarding numbers came in this morning.',
  'Most people finish their first recording in under a minute.',
  'So I’d keep the first screen as it is and spend the week on search.',
  'Agreed. Can we have it ready before the beta goes out on Friday?',
  'Yes, if the invitations wait until Thursday evening.',
  'Then let’s do that. I’ll write the release notes today.',
];

export const FRENCH_LINES = [
  'Les chiffres de l’intégration sont arrivés ce matin.',
  'La plupart des gens terminent leur premier enregistrement en moins d’une minute.',
  'Je garderais donc le premier écran et consacrerais la semaine à la recherche.',
  'D’accord. Peut-on l’avoir avant la bêta de vendredi ?',
  'Oui, si les invitations attendent jeudi soir.',
  'Alors faisons cela. J’écrirai les notes de version aujourd’hui.',
];

export const ARABIC_TITLE = 'اجتماع التخطيط الأسبوعي';
export const ARABIC_LINES = [
  'صباح الخير، ومرحباً بكم في اجتماع التخطيط الأسبوعي.',
  'تمت الموافقة على ميزانية الربيع أمس.',
  'علينا إرسال الجدول المعدل قبل يوم الجمعة.',
];

export const CHINESE_TITLE = '每周计划会议';
export const CHINESE_LINES = [
  '早上好，欢迎参加每周计划会议。',
  '春季预算昨天已经获得批准，我们需要在周五之前发送修改后的时间表。',
];

/** 120 characters, the limit. */
export const LONG_TITLE =
  'Quarterly planning with the whole product group, including pricing, onboarding, search and the long road to an open beta';

export const TWELVE_TAGS = [
  'annual planning and the budget',
  ...['design', 'finance', 'hiring', 'ideas', 'interview', 'lecture', 'legal', 'research'],
  ...['sales', 'support', 'travel'],
];
