//! Removes reported content and tells its author.

use std::path::Path;

use diesel::prelude::*;
use diesel::result::{DatabaseErrorKind, Error as DieselError};

use super::model::{ReportRow, ReportTargetType};
use crate::artworks::queries::delete_artwork;
use crate::catalog::versions::record_circle_change;
use crate::error::{ApiError, ApiResult};
use crate::ids::{ArtworkId, CircleId};
use crate::language::LocalizedText;
use crate::mail::{MailContent, enqueue_mail};
use crate::media::delete_media_files;
use crate::messages::MessageId;
use crate::messages::queries::{delete_message, delete_reply};
use crate::schema::{circles, media, participations, products};

pub fn take_down_target(connection: &mut PgConnection, report: &ReportRow) -> ApiResult<()> {
    let result = match report.target_type {
        ReportTargetType::Message => delete_message(connection, MessageId(report.target_id)),
        ReportTargetType::Reply => delete_reply(connection, MessageId(report.target_id)),
        ReportTargetType::Artwork => take_down_artwork(connection, report),
        ReportTargetType::Circle => clear_circle_content(connection, report.circle_id),
    };
    match (result, report.author_user_id) {
        (Ok(()), Some(author_user_id)) => {
            enqueue_mail(connection, author_user_id, build_take_down_mail(report.target_type))
        }
        // The target was deleted after the report.
        (Err(ApiError::NotFound), _) => Ok(()),
        (result, _) => result,
    }
}

/// Products would otherwise keep showing an image that they share with the artwork.
fn take_down_artwork(connection: &mut PgConnection, report: &ReportRow) -> ApiResult<()> {
    record_circle_change(connection, report.circle_id)?;
    diesel::update(products::table.filter(products::image_url.eq_any(report.list_media_urls())))
        .set(products::image_url.eq(None::<String>))
        .execute(connection)?;
    delete_artwork(connection, ArtworkId(report.target_id))
}

/// Deletes the reported media now, rather than at the periodic cleanup. Media that another record uses stays.
pub fn delete_reported_media(
    connection: &mut PgConnection,
    media_directory: &Path,
    report: &ReportRow,
) -> ApiResult<()> {
    let mut deleted_urls = Vec::new();
    for url in report.list_media_urls() {
        // The savepoint keeps the outer transaction usable after a violation.
        match connection.transaction(|connection| diesel::delete(media::table.find(&url)).execute(connection))
        {
            Ok(_) => deleted_urls.push(url),
            Err(DieselError::DatabaseError(DatabaseErrorKind::ForeignKeyViolation, _)) => {}
            Err(error) => return Err(error.into()),
        }
    }
    Ok(delete_media_files(media_directory, &deleted_urls)?)
}

/// Removes the profile text, links, icon, cuts and products. The name and the spaces stay in the catalogs.
pub fn clear_circle_content(connection: &mut PgConnection, circle_id: CircleId) -> ApiResult<()> {
    record_circle_change(connection, circle_id)?;
    let circle_participations = participations::table.filter(participations::circle_id.eq(circle_id));
    diesel::delete(products::table)
        .filter(products::participation_id.eq_any(circle_participations.select(participations::id)))
        .execute(connection)?;
    diesel::update(circle_participations)
        .set(participations::cut_url.eq(None::<String>))
        .execute(connection)?;
    diesel::update(circles::table.find(circle_id))
        .set((
            circles::bio.eq(""),
            circles::links.eq(Vec::<String>::new()),
            circles::icon_url.eq(None::<String>),
        ))
        .execute(connection)?;
    Ok(())
}

fn build_take_down_mail(target_type: ReportTargetType) -> MailContent {
    let (english_target, japanese_target) = match target_type {
        ReportTargetType::Message => ("one of your messages", "メッセージ"),
        ReportTargetType::Reply => ("one of your replies", "返信"),
        ReportTargetType::Artwork => ("one of your artworks", "作品"),
        ReportTargetType::Circle => (
            "your circle's profile text, links, icon, cuts and product lists",
            "サークルの紹介文・リンク・アイコン・サークルカット・お品書き",
        ),
    };
    MailContent {
        subject: LocalizedText::new(
            "Some of your content was removed from Meguri",
            "【Meguri】投稿削除のお知らせ",
        ),
        body: LocalizedText::new(
            format!(
                "After reviewing a report, we removed {english_target}.\n\n\
                 If you think this was a mistake, please contact us."
            ),
            format!(
                "通報の内容を確認した結果、投稿された{japanese_target}を削除しました。\n\n\
                 ご不明な点がございましたら、お問い合わせください。"
            ),
        ),
    }
}
