//! Checks the duration of an MP4 or QuickTime file and removes its location metadata in place.

mod boxes;
mod fragments;
mod tracks;

use std::fs::File;
use std::io;
use std::ops::Range;

use mp4_atom::Mvhd;

use self::boxes::{BoxFile, BoxLocation, find_box};
use self::fragments::{Fragments, filter_fragments};
use self::tracks::{Track, read_chunk_offsets, read_chunk_ranges, read_track};
use super::limits::MAX_VIDEO_SECONDS;

const ALLOWED_TOP_LEVEL_BOXES: [&[u8; 4]; 7] =
    [b"ftyp", b"styp", b"moov", b"mdat", b"moof", b"mfra", b"sidx"];
/// Padding is included because an editor can leave the previous metadata in it.
const METADATA_BOXES: [&[u8; 4]; 5] = [b"udta", b"meta", b"uuid", b"free", b"skip"];
// These two bound the memory that one file can take.
const MAX_TRACK_COUNT: usize = 16;
const MAX_SAMPLE_RANGE_COUNT: usize = 200_000;

#[derive(Debug, thiserror::Error)]
pub enum VideoError {
    #[error("the file is not a complete MP4 or QuickTime movie with a video track")]
    Malformed,
    #[error("the duration of {seconds} s exceeds {MAX_VIDEO_SECONDS} s")]
    TooLong { seconds: u64 },
    #[error(transparent)]
    Io(#[from] io::Error),
}

impl From<mp4_atom::Error> for VideoError {
    fn from(_: mp4_atom::Error) -> Self {
        Self::Malformed
    }
}

/// Validates `file`, erases everything in it but the audio and video, and returns its file name extension.
/// After an error the file may be partly erased.
pub fn sanitize_video(file: &File) -> Result<&'static str, VideoError> {
    let file = &mut BoxFile(file);
    let top_level_boxes = file.list_top_level_boxes()?;
    let movie_boxes = file.list_children(&top_level_boxes, b"moov")?;
    let tracks = filter_tracks(file, &movie_boxes)?;
    let fragments = filter_fragments(file, &top_level_boxes, &movie_boxes, &tracks)?;

    // A clip trimmed to 60 s can measure 60.09 s, so the limit applies to the nearest second.
    let seconds = read_duration_seconds(file, &movie_boxes, &tracks, &fragments)?.round() as u64;
    if seconds > MAX_VIDEO_SECONDS {
        return Err(VideoError::TooLong { seconds });
    }

    let mut sample_ranges = fragments.sample_ranges;
    for track in &tracks {
        sample_ranges.extend(read_chunk_ranges(file, track)?);
        if sample_ranges.len() > MAX_SAMPLE_RANGE_COUNT {
            return Err(VideoError::Malformed);
        }
    }
    erase_unused_media_data(file, &top_level_boxes, sample_ranges)?;
    erase_metadata_boxes(file, &movie_boxes)?;
    for location in top_level_boxes.iter().filter(|location| !location.has_any_kind(&ALLOWED_TOP_LEVEL_BOXES))
    {
        file.erase_box(location)?;
    }
    read_extension(file, &top_level_boxes)
}

/// Returns the audio and video tracks, with their metadata erased, and erases every other track.
fn filter_tracks(file: &mut BoxFile, movie_boxes: &[BoxLocation]) -> Result<Vec<Track>, VideoError> {
    let mut tracks = Vec::new();
    for location in movie_boxes.iter().filter(|location| location.has_kind(b"trak")) {
        let track_boxes = file.list_boxes(&location.body)?;
        let Some(track) = read_track(file, &track_boxes)? else {
            file.erase_box(location)?;
            continue;
        };
        if tracks.len() == MAX_TRACK_COUNT {
            return Err(VideoError::Malformed);
        }
        erase_metadata_boxes(file, &track_boxes)?;
        tracks.push(track);
    }
    if !tracks.iter().any(|track| track.is_video) {
        return Err(VideoError::Malformed);
    }
    Ok(tracks)
}

fn read_duration_seconds(
    file: &mut BoxFile,
    movie_boxes: &[BoxLocation],
    tracks: &[Track],
    fragments: &Fragments,
) -> Result<f64, VideoError> {
    if fragments.sample_ranges.is_empty() {
        // Unlike the track durations, the movie header accounts for edit lists.
        let header: Mvhd = file.decode_first_box(movie_boxes)?;
        return convert_to_seconds(header.duration, header.timescale);
    }
    let mut longest_seconds: f64 = 0.0;
    for track in tracks {
        // Without samples in the movie box, a track's duration is zero, unknown or that of its fragments.
        let initial_duration = if read_chunk_offsets(file, track)?.is_empty() { 0 } else { track.duration };
        let fragment_duration = fragments.durations_by_track_id.get(&track.id).copied().unwrap_or(0);
        let seconds =
            convert_to_seconds(initial_duration.saturating_add(fragment_duration), track.timescale)?;
        longest_seconds = longest_seconds.max(seconds);
    }
    Ok(longest_seconds)
}

fn convert_to_seconds(duration: u64, timescale: u32) -> Result<f64, VideoError> {
    if timescale == 0 {
        return Err(VideoError::Malformed);
    }
    Ok(duration as f64 / f64::from(timescale))
}

fn erase_metadata_boxes(file: &mut BoxFile, boxes: &[BoxLocation]) -> io::Result<()> {
    boxes
        .iter()
        .filter(|location| location.has_any_kind(&METADATA_BOXES))
        .try_for_each(|location| file.erase_box(location))
}

/// Zeroes the bytes of `mdat` boxes outside `sample_ranges`: iPhones leave coordinates there.
fn erase_unused_media_data(
    file: &mut BoxFile,
    top_level_boxes: &[BoxLocation],
    mut sample_ranges: Vec<Range<u64>>,
) -> Result<(), VideoError> {
    let file_end = top_level_boxes.last().map_or(0, |location| location.body.end);
    if sample_ranges.is_empty() || sample_ranges.iter().any(|range| range.end > file_end) {
        return Err(VideoError::Malformed);
    }
    sample_ranges.sort_unstable_by_key(|range| range.start);

    let mut remaining_ranges = sample_ranges.into_iter().peekable();
    for media_data in top_level_boxes.iter().filter(|location| location.has_kind(b"mdat")) {
        let mut offset = media_data.body.start;
        while let Some(range) = remaining_ranges.next_if(|range| range.start < media_data.body.end) {
            if offset < range.start {
                file.write_zeros(&(offset..range.start))?;
            }
            offset = offset.max(range.end);
        }
        if offset < media_data.body.end {
            file.write_zeros(&(offset..media_data.body.end))?;
        }
    }
    Ok(())
}

fn read_extension(file: &mut BoxFile, top_level_boxes: &[BoxLocation]) -> Result<&'static str, VideoError> {
    // Only QuickTime files may omit the `ftyp` box.
    let Ok(file_type) = find_box(top_level_boxes, b"ftyp") else {
        return Ok("mov");
    };
    let major_brand: [u8; 4] = file.read_field(file_type, 0)?;
    Ok(if &major_brand == b"qt  " { "mov" } else { "mp4" })
}
