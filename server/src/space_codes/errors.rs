use super::MAX_HELD_SPACE_COUNT;
use crate::language::LocalizedText;

pub fn describe_malformed_code() -> LocalizedText {
    LocalizedText::new(
        "Write the space like A-12a, A-12ab or A-19〜20.",
        "スペースは「A-12a」「A-12ab」「A-19〜20」のように入力してください。",
    )
}

pub fn describe_excess_spaces() -> LocalizedText {
    LocalizedText::new(
        format!("A circle can hold at most {MAX_HELD_SPACE_COUNT} spaces a day."),
        format!("1サークルに割り当てられるのは、1日{MAX_HELD_SPACE_COUNT}スペースまでです。"),
    )
}

pub fn describe_mixed_halls() -> LocalizedText {
    LocalizedText::new(
        "A circle's spaces must be in one hall.",
        "1サークルのスペースは同じホール内で指定してください。",
    )
}

pub fn describe_unknown_block(hall: &str, block: &str) -> LocalizedText {
    if hall.is_empty() {
        return LocalizedText::new(
            format!("The layout has no block \"{block}\"."),
            format!("配置図にブロック「{block}」がありません。"),
        );
    }
    LocalizedText::new(
        format!("The layout has no block \"{block}\" in a hall named \"{hall}\"."),
        format!("配置図にホール「{hall}」のブロック「{block}」がありません。"),
    )
}

pub fn describe_ambiguous_block(halls: &str) -> LocalizedText {
    LocalizedText::new(
        format!("Several halls have this block ({halls}). Name the hall."),
        format!("このブロックは複数のホール（{halls}）にあります。ホールを指定してください。"),
    )
}

pub fn describe_similar_blocks(labels: &str) -> LocalizedText {
    LocalizedText::new(
        format!("Several blocks match ({labels}). Write the block exactly as the layout does."),
        format!("該当するブロックが複数あります（{labels}）。配置図と同じ表記で入力してください。"),
    )
}

pub fn describe_unknown_space(code: &str, day: i32) -> LocalizedText {
    LocalizedText::new(
        format!("The layout has no space {code} on day {day}."),
        format!("{day}日目の配置図にスペース「{code}」がありません。"),
    )
}
