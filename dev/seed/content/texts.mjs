export const BIO_CLOSINGS = [
  '見本誌を置いていますので、お気軽にお立ち寄りください。',
  '既刊も少しずつ持っていきます。',
  'お取り置きはメッセージでどうぞ。',
  '無料のペーパーもあります。',
  '初参加です。どうぞよろしくお願いします。',
  '午後は席を外していることがあります。',
];

/** Four panels each, and two columns of text in each panel. */
export const COMIC_DIALOGUES = [
  [
    ['今日こそ', '早起きしたぞ'],
    ['もう', 'お昼だよ'],
    ['えっ', 'ほんとに？'],
    ['じゃあ', 'おやつにしよう'],
  ],
  [
    ['原稿が', 'できました'],
    ['表紙しか', 'ないけど'],
    ['表紙は', '大事だから'],
    ['中身は', 'これからです'],
  ],
  [
    ['今日は一冊', 'だけ買うぞ'],
    ['その大きな', 'かばんは？'],
    ['これは', '念のため'],
    ['念のため', '二つあるよ'],
  ],
];

export const PROSE_LINES = [
  'その町では、夕方になると坂の上から海が見えた。',
  '終点で電車を降りたのは、わたしひとりだった。',
  '改札の横に小さな店があり、灯りがひとつだけついている。',
  '「お手紙をお預かりしていますよ」',
  '店の人はそう言って、青い封筒を差し出した。',
  'この町に来るのは初めてだと答えると、',
  'みなさんそうおっしゃいます、と笑う。',
  '宛名はたしかに、わたしの字で書かれていた。',
  '消印は、十年後の今日になっていた。',
];

export const VERSE_LINES = [
  '帰り道をひとつ、まちがえてみる',
  '知らない窓に灯りがついて',
  '知らない夕飯のにおいがする',
  '',
  'ポケットには昨日の切符',
  'どこへも行かなかった日にも',
  'ちゃんと日付は押されている',
];

export const EVENT_TERMS = `1. Sell only work that your circle has made.
2. Check in at your space between 8:30 and 10:00. A space that is empty at 10:00 may be released.
3. Keep displays within your table, and below 2 m.
4. Label adult works, and check the buyer's age.
5. Fees are refunded only if your application is not accepted or the event is cancelled.`;
