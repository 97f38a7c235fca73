type TextDirection = 'ltr' | 'rtl';

export interface Language {
  /** A BCP-47 primary language subtag. */
  code: string;
  englishName: string;
  germanName: string;
  nativeName: string;
  direction: TextDirection;
}

type LanguageRow = [
  code: string,
  englishName: string,
  germanName: string,
  nativeName: string,
  direction: TextDirection,
];

// The names are data because Hermes has no Intl.DisplayNames.
const LANGUAGE_ROWS: LanguageRow[] = [
  ['af', 'Afrikaans', 'Afrikaans', 'Afrikaans', 'ltr'],
  ['ak', 'Akan', 'Akan', 'Akan', 'ltr'],
  ['sq', 'Albanian', 'Albanisch', 'Shqip', 'ltr'],
  ['am', 'Amharic', 'Amharisch', 'አማርኛ', 'ltr'],
  ['ar', 'Arabic', 'Arabisch', 'العربية', 'rtl'],
  ['hy', 'Armenian', 'Armenisch', 'Հայերեն', 'ltr'],
  ['as', 'Assamese', 'Assamesisch', 'অসমীয়া', 'ltr'],
  ['az', 'Azerbaijani', 'Aserbaidschanisch', 'Azərbaycan', 'ltr'],
  ['bm', 'Bambara', 'Bambara', 'Bamanakan', 'ltr'],
  ['ba', 'Bashkir', 'Baschkirisch', 'Башҡорт', 'ltr'],
  ['eu', 'Basque', 'Baskisch', 'Euskara', 'ltr'],
  ['be', 'Belarusian', 'Belarussisch', 'Беларуская', 'ltr'],
  ['bn', 'Bengali', 'Bengalisch', 'বাংলা', 'ltr'],
  ['bs', 'Bosnian', 'Bosnisch', 'Bosanski', 'ltr'],
  ['br', 'Breton', 'Bretonisch', 'Brezhoneg', 'ltr'],
  ['bg', 'Bulgarian', 'Bulgarisch', 'Български', 'ltr'],
  ['my', 'Burmese', 'Birmanisch', 'မြန်မာ', 'ltr'],
  ['yue', 'Cantonese', 'Kantonesisch', '粵語', 'ltr'],
  ['ca', 'Catalan', 'Katalanisch', 'Català', 'ltr'],
  ['ceb', 'Cebuano', 'Cebuano', 'Cebuano', 'ltr'],
  ['ckb', 'Central Kurdish', 'Zentralkurdisch', 'کوردیی ناوەندی', 'rtl'],
  ['zh', 'Chinese', 'Chinesisch', '中文', 'ltr'],
  ['hr', 'Croatian', 'Kroatisch', 'Hrvatski', 'ltr'],
  ['cs', 'Czech', 'Tschechisch', 'Čeština', 'ltr'],
  ['da', 'Danish', 'Dänisch', 'Dansk', 'ltr'],
  ['nl', 'Dutch', 'Niederländisch', 'Nederlands', 'ltr'],
  ['dz', 'Dzongkha', 'Dzongkha', 'རྫོང་ཁ', 'ltr'],
  ['en', 'English', 'Englisch', 'English', 'ltr'],
  ['eo', 'Esperanto', 'Esperanto', 'Esperanto', 'ltr'],
  ['et', 'Estonian', 'Estnisch', 'Eesti', 'ltr'],
  ['ee', 'Ewe', 'Ewe', 'Eʋegbe', 'ltr'],
  ['fo', 'Faroese', 'Färöisch', 'Føroyskt', 'ltr'],
  ['fil', 'Filipino', 'Filipino', 'Filipino', 'ltr'],
  ['fi', 'Finnish', 'Finnisch', 'Suomi', 'ltr'],
  ['fr', 'French', 'Französisch', 'Français', 'ltr'],
  ['gl', 'Galician', 'Galicisch', 'Galego', 'ltr'],
  ['lg', 'Ganda', 'Ganda', 'Luganda', 'ltr'],
  ['ka', 'Georgian', 'Georgisch', 'ქართული', 'ltr'],
  ['de', 'German', 'Deutsch', 'Deutsch', 'ltr'],
  ['el', 'Greek', 'Griechisch', 'Ελληνικά', 'ltr'],
  ['gu', 'Gujarati', 'Gujarati', 'ગુજરાતી', 'ltr'],
  ['ht', 'Haitian Creole', 'Haiti-Kreolisch', 'Kreyòl ayisyen', 'ltr'],
  ['ha', 'Hausa', 'Hausa', 'Hausa', 'ltr'],
  ['haw', 'Hawaiian', 'Hawaiisch', 'ʻŌlelo Hawaiʻi', 'ltr'],
  ['he', 'Hebrew', 'Hebräisch', 'עברית', 'rtl'],
  ['hi', 'Hindi', 'Hindi', 'हिन्दी', 'ltr'],
  ['hu', 'Hungarian', 'Ungarisch', 'Magyar', 'ltr'],
  ['is', 'Icelandic', 'Isländisch', 'Íslenska', 'ltr'],
  ['ig', 'Igbo', 'Igbo', 'Igbo', 'ltr'],
  ['id', 'Indonesian', 'Indonesisch', 'Bahasa Indonesia', 'ltr'],
  ['ga', 'Irish', 'Irisch', 'Gaeilge', 'ltr'],
  ['it', 'Italian', 'Italienisch', 'Italiano', 'ltr'],
  ['ja', 'Japanese', 'Japanisch', '日本語', 'ltr'],
  ['jv', 'Javanese', 'Javanisch', 'Basa Jawa', 'ltr'],
  ['kn', 'Kannada', 'Kannada', 'ಕನ್ನಡ', 'ltr'],
  ['kk', 'Kazakh', 'Kasachisch', 'Қазақ тілі', 'ltr'],
  ['km', 'Khmer', 'Khmer', 'ខ្មែរ', 'ltr'],
  ['rw', 'Kinyarwanda', 'Kinyarwanda', 'Ikinyarwanda', 'ltr'],
  ['kok', 'Konkani', 'Konkani', 'कोंकणी', 'ltr'],
  ['ko', 'Korean', 'Koreanisch', '한국어', 'ltr'],
  ['ku', 'Kurdish', 'Kurdisch', 'Kurmancî', 'ltr'],
  ['ky', 'Kyrgyz', 'Kirgisisch', 'Кыргызча', 'ltr'],
  ['lo', 'Lao', 'Laotisch', 'ລາວ', 'ltr'],
  ['la', 'Latin', 'Latein', 'Latina', 'ltr'],
  ['lv', 'Latvian', 'Lettisch', 'Latviešu', 'ltr'],
  ['ln', 'Lingala', 'Lingala', 'Lingála', 'ltr'],
  ['lt', 'Lithuanian', 'Litauisch', 'Lietuvių', 'ltr'],
  ['lb', 'Luxembourgish', 'Luxemburgisch', 'Lëtzebuergesch', 'ltr'],
  ['mk', 'Macedonian', 'Mazedonisch', 'Македонски', 'ltr'],
  ['mai', 'Maithili', 'Maithili', 'मैथिली', 'ltr'],
  ['mg', 'Malagasy', 'Malagasy', 'Malagasy', 'ltr'],
  ['ms', 'Malay', 'Malaiisch', 'Bahasa Melayu', 'ltr'],
  ['ml', 'Malayalam', 'Malayalam', 'മലയാളം', 'ltr'],
  ['mt', 'Maltese', 'Maltesisch', 'Malti', 'ltr'],
  ['mi', 'Māori', 'Māori', 'Māori', 'ltr'],
  ['mr', 'Marathi', 'Marathi', 'मराठी', 'ltr'],
  ['mn', 'Mongolian', 'Mongolisch', 'Монгол', 'ltr'],
  ['ne', 'Nepali', 'Nepalesisch', 'नेपाली', 'ltr'],
  ['no', 'Norwegian', 'Norwegisch', 'Norsk', 'ltr'],
  ['nn', 'Norwegian Nynorsk', 'Norwegisch (Nynorsk)', 'Norsk nynorsk', 'ltr'],
  ['oc', 'Occitan', 'Okzitanisch', 'Occitan', 'ltr'],
  ['or', 'Odia', 'Oriya', 'ଓଡ଼ିଆ', 'ltr'],
  ['om', 'Oromo', 'Oromo', 'Oromoo', 'ltr'],
  ['ps', 'Pashto', 'Paschtu', 'پښتو', 'rtl'],
  ['fa', 'Persian', 'Persisch', 'فارسی', 'rtl'],
  ['pl', 'Polish', 'Polnisch', 'Polski', 'ltr'],
  ['pt', 'Portuguese', 'Portugiesisch', 'Português', 'ltr'],
  ['pa', 'Punjabi', 'Punjabi', 'ਪੰਜਾਬੀ', 'ltr'],
  ['qu', 'Quechua', 'Quechua', 'Runasimi', 'ltr'],
  ['ro', 'Romanian', 'Rumänisch', 'Română', 'ltr'],
  ['ru', 'Russian', 'Russisch', 'Русский', 'ltr'],
  ['sa', 'Sanskrit', 'Sanskrit', 'संस्कृत भाषा', 'ltr'],
  ['gd', 'Scottish Gaelic', 'Schottisch-Gälisch', 'Gàidhlig', 'ltr'],
  ['sr', 'Serbian', 'Serbisch', 'Српски', 'ltr'],
  ['sn', 'Shona', 'Shona', 'chiShona', 'ltr'],
  ['sd', 'Sindhi', 'Sindhi', 'سنڌي', 'rtl'],
  ['si', 'Sinhala', 'Singhalesisch', 'සිංහල', 'ltr'],
  ['sk', 'Slovak', 'Slowakisch', 'Slovenčina', 'ltr'],
  ['sl', 'Slovenian', 'Slowenisch', 'Slovenščina', 'ltr'],
  ['so', 'Somali', 'Somali', 'Soomaali', 'ltr'],
  ['st', 'Southern Sotho', 'Süd-Sotho', 'Sesotho', 'ltr'],
  ['es', 'Spanish', 'Spanisch', 'Español', 'ltr'],
  ['su', 'Sundanese', 'Sundanesisch', 'Basa Sunda', 'ltr'],
  ['sw', 'Swahili', 'Suaheli', 'Kiswahili', 'ltr'],
  ['sv', 'Swedish', 'Schwedisch', 'Svenska', 'ltr'],
  ['tg', 'Tajik', 'Tadschikisch', 'Тоҷикӣ', 'ltr'],
  ['ta', 'Tamil', 'Tamil', 'தமிழ்', 'ltr'],
  ['tt', 'Tatar', 'Tatarisch', 'Татар', 'ltr'],
  ['te', 'Telugu', 'Telugu', 'తెలుగు', 'ltr'],
  ['th', 'Thai', 'Thailändisch', 'ไทย', 'ltr'],
  ['bo', 'Tibetan', 'Tibetisch', 'བོད་སྐད་', 'ltr'],
  ['ti', 'Tigrinya', 'Tigrinya', 'ትግርኛ', 'ltr'],
  ['tn', 'Tswana', 'Tswana', 'Setswana', 'ltr'],
  ['tr', 'Turkish', 'Türkisch', 'Türkçe', 'ltr'],
  ['tk', 'Turkmen', 'Turkmenisch', 'Türkmen dili', 'ltr'],
  ['uk', 'Ukrainian', 'Ukrainisch', 'Українська', 'ltr'],
  ['ur', 'Urdu', 'Urdu', 'اردو', 'rtl'],
  ['ug', 'Uyghur', 'Uigurisch', 'ئۇيغۇرچە', 'rtl'],
  ['uz', 'Uzbek', 'Usbekisch', 'O‘zbek', 'ltr'],
  ['vi', 'Vietnamese', 'Vietnamesisch', 'Tiếng Việt', 'ltr'],
  ['cy', 'Welsh', 'Walisisch', 'Cymraeg', 'ltr'],
  ['fy', 'Western Frisian', 'Westfriesisch', 'Frysk', 'ltr'],
  ['wo', 'Wolof', 'Wolof', 'Wolof', 'ltr'],
  ['xh', 'Xhosa', 'Xhosa', 'IsiXhosa', 'ltr'],
  ['yi', 'Yiddish', 'Jiddisch', 'ייִדיש', 'rtl'],
  ['yo', 'Yoruba', 'Yoruba', 'Èdè Yorùbá', 'ltr'],
  ['zu', 'Zulu', 'Zulu', 'isiZulu', 'ltr'],
];

/** Every translation target, ordered by English name. */
export const LANGUAGES: readonly Language[] = LANGUAGE_ROWS.map(
  ([code, englishName, germanName, nativeName, direction]) => ({
    code,
    englishName,
    germanName,
    nativeName,
    direction,
  }),
);

/** The 100 languages of Whisper, as codes of LANGUAGES. Whisper itself writes jv as jw and fil as tl. */
export const WHISPER_LANGUAGE_CODES: readonly string[] = `
  af am ar as az ba be bg bn bo br bs ca cs cy da de el en es et eu fa fi fil
  fo fr gl gu ha haw he hi hr ht hu hy id is it ja jv ka kk km kn ko la lb ln
  lo lt lv mg mi mk ml mn mr ms mt my ne nl nn no oc pa pl ps pt ro ru sa sd
  si sk sl sn so sq sr su sv sw ta te tg th tk tr tt uk ur uz vi yi yo yue zh`
  .trim()
  .split(/\s+/);

/** Deprecated subtags, and members of a macrolanguage, mapped to their code in LANGUAGES. */
const CODE_ALIASES = new Map([
  ['cmn', 'zh'],
  ['in', 'id'],
  ['iw', 'he'],
  ['ji', 'yi'],
  ['jw', 'jv'],
  ['kmr', 'ku'],
  ['mo', 'ro'],
  ['nb', 'no'],
  ['tl', 'fil'],
  ['tw', 'ak'],
]);

const LANGUAGES_BY_CODE = new Map(LANGUAGES.map(language => [language.code, language]));

function getCanonicalCode(tag: string): string {
  const primarySubtag = tag
    .trim()
    .toLowerCase()
    .replace(/[-_].*/, '');
  return CODE_ALIASES.get(primarySubtag) ?? primarySubtag;
}

/** Finds the language of a BCP-47 `tag` in any case, ignoring its script and region. */
export function findLanguage(tag: string): Language | undefined {
  return LANGUAGES_BY_CODE.get(getCanonicalCode(tag));
}

export function isSameLanguage(firstTag: string, secondTag: string): boolean {
  return getCanonicalCode(firstTag) === getCanonicalCode(secondTag);
}

/** Returns `ltr` when `tag` is null or names no known language. */
export function getTextDirection(tag: string | null): TextDirection {
  return findLanguage(tag ?? '')?.direction ?? 'ltr';
}
