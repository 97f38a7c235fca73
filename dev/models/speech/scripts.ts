import { splitWords } from '@sayline/server/src/transcription/word-count';

const SCRIPT_TEXTS = {
  en: `Good morning, and welcome to the weekly planning meeting. The budget for spring was approved
    yesterday. We need to send the revised schedule by Friday. Our customers asked for faster
    delivery. The design team will prepare three prototypes next week. Please review the contract
    before Monday. That covers everything on today's agenda.`,
  es: `Buenos días y bienvenidos a la reunión semanal. El presupuesto de primavera se aprobó ayer.
    Tenemos que enviar el calendario revisado antes del viernes. Nuestros clientes pidieron entregas
    más rápidas. El equipo de diseño preparará tres prototipos. Por favor, revisen el contrato antes
    del lunes. Eso es todo por hoy.`,
  fr: `Bonjour et bienvenue à la réunion hebdomadaire. Le budget du printemps a été approuvé hier.
    Nous devons envoyer le calendrier révisé avant vendredi. Nos clients ont demandé des livraisons
    plus rapides. Notre équipe préparera trois prototypes. Merci de relire le contrat avant lundi.
    Voilà tout pour cette semaine.`,
  zh: '大家早上好，欢迎参加每周的计划会议。春季预算昨天已经批准了。我们需要在星期五之前发送新的时间表。客户希望交货更快。设计团队下周准备三个样品。请在星期一之前检查合同。',
};

export type ScriptLanguage = keyof typeof SCRIPT_TEXTS;
export const SCRIPT_LANGUAGES = Object.keys(SCRIPT_TEXTS) as ScriptLanguage[];

const WORDS_BY_LANGUAGE = new Map(
  Object.entries(SCRIPT_TEXTS).map(([language, text]) => {
    const singleLine = text.replace(/\s+/g, ' ');
    return [language, splitWords(language === 'zh' ? singleLine : ` ${singleLine}`)];
  }),
);

/** Returns the words of the script in `language`, or in English when there is no such script. */
export function getScriptWords(language: string): string[] {
  return WORDS_BY_LANGUAGE.get(language) ?? getScriptWords('en');
}

/** The script repeats, so every `wordIndex` has a word. It keeps the space before it. */
export function getScriptWord(language: string, wordIndex: number): string {
  const words = getScriptWords(language);
  return words[wordIndex % words.length] ?? '';
}
