import { parseWords } from './words.mjs';

/** What the circles of each genre call themselves and sell. `pageKind` selects their sample page. */
export const GENRES = {
  イラスト: {
    suffixes: parseWords('画房/がぼう アトリエ 美術部/びじゅつぶ'),
    pageKind: 'illustration',
    publication: {
      kind: 'book',
      priceYen: 1200,
      tagline: '描きおろしイラスト収録',
      format: 'B5判・フルカラー・32ページ',
    },
  },
  創作漫画: {
    suffixes: parseWords('書房/しょぼう 劇場/げきじょう コミックス'),
    pageKind: 'comic',
    publication: {
      kind: 'book',
      priceYen: 600,
      tagline: 'この一冊から読めます',
      format: 'A5判・カラー・44ページ',
    },
  },
  小説: {
    suffixes: parseWords('文庫/ぶんこ 書房/しょぼう 活版所/かっぱんじょ'),
    pageKind: 'prose',
    publication: {
      kind: 'book',
      priceYen: 800,
      tagline: '書きおろし短編集',
      format: '文庫判・カバー付き・168ページ',
    },
  },
  詩歌: {
    suffixes: parseWords('文庫/ぶんこ 歌会/かかい 書店/しょてん'),
    pageKind: 'verse',
    publication: {
      kind: 'book',
      priceYen: 500,
      tagline: '手のひらにのる言葉',
      format: 'A6判・糸とじ・56ページ',
    },
  },
  音楽: {
    suffixes: parseWords('レコード 楽団/がくだん サウンド ラジオ Records/れこーず'),
    pageKind: 'verse',
    publication: {
      kind: 'album',
      priceYen: 1000,
      tagline: '全曲オリジナル',
      format: '全7曲・歌詞カード付き',
    },
  },
  ゲーム: {
    suffixes: parseWords('ゲームズ 遊戯室/ゆうぎしつ 開発室/かいはつしつ'),
    pageKind: 'comic',
    publication: {
      kind: 'book',
      priceYen: 1500,
      tagline: 'ひとりでも遊べます',
      format: 'A5判・プレイ時間は約30分',
    },
  },
  旅行: {
    suffixes: parseWords('旅行社/りょこうしゃ 案内所/あんないじょ 探検隊/たんけんたい'),
    pageKind: 'prose',
    publication: {
      kind: 'book',
      priceYen: 900,
      tagline: '手描きの地図つき',
      format: 'A5判・フルカラー・48ページ',
    },
  },
  グルメ: {
    suffixes: parseWords('食堂/しょくどう キッチン 茶房/さぼう'),
    pageKind: 'comic',
    publication: {
      kind: 'book',
      priceYen: 700,
      tagline: '食べて、描いて、また食べて',
      format: 'A5判・フルカラー・36ページ',
    },
  },
  ハンドメイド: {
    suffixes: parseWords('雑貨店/ざっかてん 手芸部/しゅげいぶ アトリエ'),
    pageKind: 'illustration',
    publication: {
      kind: 'book',
      priceYen: 800,
      tagline: '実物大の図案つき',
      format: 'B5判・フルカラー・28ページ',
    },
  },
};

export const GOODS = [
  { kind: 'postcards', title: 'ポストカードセット', priceYen: 400, format: '5枚入り・マット紙' },
  { kind: 'keychain', title: 'アクリルキーホルダー', priceYen: 600, format: '約6センチ・両面印刷' },
  { kind: 'badge', title: '缶バッジ', priceYen: 300, format: '直径57ミリ・つや消し' },
  { kind: 'toteBag', title: 'トートバッグ', priceYen: 1800, format: '綿・B5判の本が入ります' },
];
