import type { SubtitleToken } from '@/src/components/subtitles/subtitleTypes';
import type { Language } from '@/src/utils/languages';

/** One sentence in every language. Brackets mark the saved, translated and level word, in order. */
const SAMPLE_SENTENCES: Record<Language, string> = {
  ar: '[يفتح] [السوق] عند [الفجر].',
  de: 'Der [Markt] [öffnet] bei [Tagesanbruch].',
  en: 'The [market] [opens] at [dawn].',
  es: 'El [mercado] [abre] al [amanecer].',
  fr: 'Le [marché] [ouvre] dès l’[aube].',
  hi: 'बाज़ार भोर में खुलता है।',
  id: 'Pasar buka saat fajar.',
  it: 'Il [mercato] [apre] all’[alba].',
  ja: '[市場|いちば]は[早朝|そうちょう]に[開店|かいてん]します。',
  ko: '[시장은|sijangeun] [새벽에|saebyeoge] [열려요|yeollyeoyo].',
  nl: 'De [markt] [opent] bij [zonsopgang].',
  pl: '[Targ] [otwiera] się o [świcie].',
  pt: 'O [mercado] [abre] ao [amanhecer].',
  ru: '[Рынок] [открывается] на [рассвете].',
  sv: '[Marknaden] [öppnar] i [gryningen].',
  th: '[ตลาด][เปิด]ตอน[รุ่งสาง]',
  tr: '[Pazar] [şafakta] [açılıyor].',
  uk: 'Ринок відкривається на світанку.',
  vi: 'Chợ mở cửa lúc bình minh.',
  zh: '[市场|shìchǎng]在[黎明|límíng]时[开门|kāimén]。',
  'zh-Hans': '市场在黎明时开门。',
  'zh-Hant': '市場在黎明時開門。',
};

const MARKED_WORD_PATTERN = /\[(.+?)\]/;

export function getSampleSentence(lang: Language): { text: string; tokens: SubtitleToken[] } {
  let text = '';
  const tokens: SubtitleToken[] = [];
  // Splitting on a capture group puts the marked words at the odd indices.
  SAMPLE_SENTENCES[lang].split(MARKED_WORD_PATTERN).forEach((part, index) => {
    const [word = '', reading] = part.split('|');
    if (index % 2 === 1) {
      const ruby = reading === undefined ? undefined : [{ text: word, reading }];
      tokens.push({
        text: word,
        lemma: word,
        start: text.length,
        end: text.length + word.length,
        ruby,
      });
    }
    text += word;
  });
  return { text, tokens };
}
