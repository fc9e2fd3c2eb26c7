//! Reads the tracks of a movie and the byte ranges that their samples occupy.

use std::ops::Range;

use mp4_atom::{Co64, Mdhd, Stco, Stsc, Stsz, StszSamples, Tkhd};

use super::VideoError;
use super::boxes::{BoxFile, BoxLocation, find_box};

const HANDLER_TYPE_OFFSET: u64 = 8;

// Offsets in an `stsd` box whose first entry is a QuickTime sound description.
const SOUND_VERSION_OFFSET: u64 = 24;
const SOUND_CHANNEL_COUNT_OFFSET: u64 = 32;
const SOUND_BITS_PER_SAMPLE_OFFSET: u64 = 34;
const SOUND_SAMPLES_PER_PACKET_OFFSET: u64 = 44;
const SOUND_BYTES_PER_FRAME_OFFSET: u64 = 52;

/// An audio or video track.
pub struct Track {
    pub id: u32,
    pub is_video: bool,
    pub timescale: u32,
    /// In `timescale` units, without fragments.
    pub duration: u64,
    sample_table: Vec<BoxLocation>,
}

/// Returns `None` for a track that is neither audio nor video, such as timed GPS metadata.
pub fn read_track(file: &mut BoxFile, track_boxes: &[BoxLocation]) -> Result<Option<Track>, VideoError> {
    let media_boxes = file.list_children(track_boxes, b"mdia")?;
    let handler_type: [u8; 4] = file.read_field(find_box(&media_boxes, b"hdlr")?, HANDLER_TYPE_OFFSET)?;
    if !matches!(&handler_type, b"vide" | b"soun") {
        return Ok(None);
    }
    let media_header: Mdhd = file.decode_first_box(&media_boxes)?;
    let information_boxes = file.list_children(&media_boxes, b"minf")?;
    Ok(Some(Track {
        id: file.decode_first_box::<Tkhd>(track_boxes)?.track_id,
        is_video: &handler_type == b"vide",
        timescale: media_header.timescale,
        duration: media_header.duration,
        sample_table: file.list_children(&information_boxes, b"stbl")?,
    }))
}

pub fn read_chunk_offsets(file: &mut BoxFile, track: &Track) -> Result<Vec<u64>, VideoError> {
    if let Ok(location) = find_box(&track.sample_table, b"co64") {
        return Ok(file.decode_box::<Co64>(location)?.entries);
    }
    Ok(file.decode_first_box::<Stco>(&track.sample_table)?.entries.into_iter().map(u64::from).collect())
}

/// Returns the byte range of every chunk in the track's sample table.
pub fn read_chunk_ranges(file: &mut BoxFile, track: &Track) -> Result<Vec<Range<u64>>, VideoError> {
    let chunk_offsets = read_chunk_offsets(file, track)?;
    let mut runs = file.decode_first_box::<Stsc>(&track.sample_table)?.entries.into_iter().peekable();
    let (constant_size, sizes) = match file.decode_first_box::<Stsz>(&track.sample_table)?.samples {
        StszSamples::Identical { size: 1, .. } if !track.is_video => {
            (Some(read_sound_frame_size(file, track)?), Vec::new())
        }
        StszSamples::Identical { size, .. } => (Some(size), Vec::new()),
        StszSamples::Different { sizes } => (None, sizes),
    };

    let mut remaining_sizes = sizes.into_iter().map(u64::from);
    let mut sample_count = 0;
    let mut ranges = Vec::with_capacity(chunk_offsets.len());
    for (chunk_number, offset) in (1..).zip(chunk_offsets) {
        while let Some(run) = runs.next_if(|run| run.first_chunk <= chunk_number) {
            sample_count = run.samples_per_chunk;
        }
        let length = match constant_size {
            Some(size) => u64::from(size) * u64::from(sample_count),
            None => remaining_sizes.by_ref().take(sample_count as usize).sum(),
        };
        ranges.push(offset..offset.saturating_add(length));
    }
    Ok(ranges)
}

/// QuickTime stores a sample size of 1 for constant-rate audio, and the real size in the sound description.
fn read_sound_frame_size(file: &mut BoxFile, track: &Track) -> Result<u32, VideoError> {
    let description = find_box(&track.sample_table, b"stsd")?;
    if u16::from_be_bytes(file.read_field(description, SOUND_VERSION_OFFSET)?) == 1 {
        let samples_per_packet =
            u32::from_be_bytes(file.read_field(description, SOUND_SAMPLES_PER_PACKET_OFFSET)?);
        let bytes_per_frame = u32::from_be_bytes(file.read_field(description, SOUND_BYTES_PER_FRAME_OFFSET)?);
        return Ok(bytes_per_frame.div_ceil(samples_per_packet.max(1)));
    }
    let channel_count = u16::from_be_bytes(file.read_field(description, SOUND_CHANNEL_COUNT_OFFSET)?);
    let bits_per_sample = u16::from_be_bytes(file.read_field(description, SOUND_BITS_PER_SAMPLE_OFFSET)?);
    Ok(u32::from(channel_count) * u32::from(bits_per_sample).div_ceil(u8::BITS))
}
