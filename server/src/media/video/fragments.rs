//! Reads the `moof` boxes of a fragmented movie, whose header states a zero or partial duration.

use std::collections::HashMap;
use std::ops::Range;

use mp4_atom::{Tfhd, Trex, Trun, TrunSamples};

use super::boxes::{BoxFile, BoxLocation};
use super::tracks::Track;
use super::{MAX_SAMPLE_RANGE_COUNT, VideoError};

#[derive(Default)]
pub struct Fragments {
    /// The sum of the sample durations, in the track's timescale.
    pub durations_by_track_id: HashMap<u32, u64>,
    pub sample_ranges: Vec<Range<u64>>,
}

/// Collects the samples of `tracks` and erases the fragments of every other track.
pub fn filter_fragments(
    file: &mut BoxFile,
    top_level_boxes: &[BoxLocation],
    movie_boxes: &[BoxLocation],
    tracks: &[Track],
) -> Result<Fragments, VideoError> {
    let defaults_by_track_id = read_track_defaults(file, movie_boxes)?;
    let mut fragments = Fragments::default();

    for movie_fragment in top_level_boxes.iter().filter(|location| location.has_kind(b"moof")) {
        let mut data_end = movie_fragment.header_offset;
        let children = file.list_boxes(&movie_fragment.body)?;
        for track_fragment in children.iter().filter(|location| location.has_kind(b"traf")) {
            let boxes = file.list_boxes(&track_fragment.body)?;
            let header: Tfhd = file.decode_first_box(&boxes)?;
            let defaults = defaults_by_track_id.get(&header.track_id).ok_or(VideoError::Malformed)?;
            let is_kept = tracks.iter().any(|track| track.id == header.track_id);
            let implicit_base =
                if header.default_base_is_moof { movie_fragment.header_offset } else { data_end };
            let base_offset = header.base_data_offset.unwrap_or(implicit_base);
            data_end = base_offset;

            for location in boxes.iter().filter(|location| location.has_kind(b"trun")) {
                let run: Trun = file.decode_box(location)?;
                let (duration, byte_count) = measure_run(&run, &header, defaults);
                let data_start = run
                    .data_offset
                    .map_or(data_end, |offset| base_offset.saturating_add_signed(offset.into()));
                data_end = data_start.saturating_add(byte_count);
                if is_kept {
                    fragments.add_run(header.track_id, duration, data_start..data_end)?;
                }
            }
            if !is_kept {
                file.erase_box(track_fragment)?;
            }
        }
    }
    Ok(fragments)
}

impl Fragments {
    fn add_run(&mut self, track_id: u32, duration: u64, range: Range<u64>) -> Result<(), VideoError> {
        if self.sample_ranges.len() == MAX_SAMPLE_RANGE_COUNT {
            return Err(VideoError::Malformed);
        }
        let total_duration = self.durations_by_track_id.entry(track_id).or_default();
        *total_duration = total_duration.saturating_add(duration);
        self.sample_ranges.push(range);
        Ok(())
    }
}

fn read_track_defaults(
    file: &mut BoxFile,
    movie_boxes: &[BoxLocation],
) -> Result<HashMap<u32, Trex>, VideoError> {
    let mut defaults_by_track_id = HashMap::new();
    let Some(extends) = movie_boxes.iter().find(|location| location.has_kind(b"mvex")) else {
        return Ok(defaults_by_track_id);
    };
    for location in file.list_boxes(&extends.body)?.iter().filter(|location| location.has_kind(b"trex")) {
        let defaults: Trex = file.decode_box(location)?;
        defaults_by_track_id.insert(defaults.track_id, defaults);
    }
    Ok(defaults_by_track_id)
}

/// Returns the total duration and byte count of a run's samples.
fn measure_run(run: &Trun, header: &Tfhd, defaults: &Trex) -> (u64, u64) {
    let default_duration = header.default_sample_duration.unwrap_or(defaults.default_sample_duration);
    let default_size = header.default_sample_size.unwrap_or(defaults.default_sample_size);
    match &run.samples {
        TrunSamples::Inherited { count, .. } => {
            let count = u64::from(*count);
            (count * u64::from(default_duration), count * u64::from(default_size))
        }
        TrunSamples::Explicit(samples) => (
            samples.iter().map(|sample| u64::from(sample.duration.unwrap_or(default_duration))).sum(),
            samples.iter().map(|sample| u64::from(sample.size.unwrap_or(default_size))).sum(),
        ),
    }
}
