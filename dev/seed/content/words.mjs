// A word is written as `text/reading`. A word in kana alone is its own reading.
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

function parseWord(source) {
  const [text, reading = text] = source.split('/');
  const convertLetter = (letter) => String.fromCodePoint(letter.codePointAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);
  return { text, reading: reading.replace(/[ァ-ヶ]/g, convertLetter) };
}

export function parseWords(source) {
  return source.trim().split(/\s+/).map(parseWord);
}

export const NAME_SUFFIXES = parseWords(`
  堂/どう 舎/しゃ 工房/こうぼう 製作所/せいさくじょ 通信/つうしん 商店/しょうてん 研究所/けんきゅうじょ
  倶楽部/くらぶ 同好会/どうこうかい 企画/きかく 横丁/よこちょう 日和/びより
  スタジオ ノート ポケット ワークス Lab/らぼ
`);

export const FAMILY_NAMES = parseWords(`
  青井/あおい 朝倉/あさくら 天野/あまの 有馬/ありま 泉/いずみ 一ノ瀬/いちのせ 卯月/うづき 遠藤/えんどう
  小川/おがわ 風間/かざま 柏木/かしわぎ 如月/きさらぎ 霧島/きりしま 楠/くすのき 栗原/くりはら 小森/こもり
  佐倉/さくら 笹原/ささはら 椎名/しいな 白石/しらいし 涼風/すずかぜ 瀬戸/せと 高梨/たかなし 橘/たちばな
  月島/つきしま 遠野/とおの 永井/ながい 七瀬/ななせ 野々村/ののむら 葉山/はやま 日向/ひなた 藤野/ふじの
  星川/ほしかわ 真白/ましろ 水瀬/みなせ 峰/みね 森永/もりなが 山田/やまだ 雪村/ゆきむら 若葉/わかば
`);

export const GIVEN_NAMES = parseWords(`
  あおい あきら いつき うみ 楓/かえで かなで 圭/けい 小春/こはる 咲/さき しずく 純/じゅん すず 奏太/そうた
  そら 千尋/ちひろ つむぎ 透/とおる 凪/なぎ のぞみ ハル ひかり 文香/ふみか ほたる まこと 澪/みお 湊/みなと
  メイ もも 悠/ゆう ゆず 陽太/ようた 律/りつ 涼/りょう ルイ 蓮/れん わたる
`);
