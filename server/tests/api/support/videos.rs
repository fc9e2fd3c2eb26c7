//! MP4 fixtures with a real box structure. Their samples are marker bytes, which the server never decodes.

use mp4_atom::{
    Encode, Mdhd, Mvhd, Stco, Stsc, StscEntry, Stsz, StszSamples, Tfhd, Tkhd, Trex, Trun, TrunSamples,
};

use super::images::LOCATION;

pub const VIDEO_SAMPLE: &[u8] = b"video sample";
pub const AUDIO_SAMPLE: &[u8] = b"audio sample";
const MILLISECOND_TIMESCALE: u32 = 1000;
const BOX_HEADER_LENGTH: usize = 8;

/// Builds a movie with `LOCATION` in every place where cameras store it: user data, metadata and `uuid`
/// boxes, a timed metadata track, and media data that no track refers to.
pub fn build_video(duration_milliseconds: u64) -> Vec<u8> {
    build_movie(
        b"isom",
        duration_milliseconds,
        &[(b"vide", VIDEO_SAMPLE), (b"meta", LOCATION), (b"soun", AUDIO_SAMPLE)],
    )
}

/// `tracks` holds the handler type and the single sample of each track.
pub fn build_movie(brand: &[u8; 4], duration_milliseconds: u64, tracks: &[(&[u8; 4], &[u8])]) -> Vec<u8> {
    let file_type = build_box(b"ftyp", &[brand, &[0; 4]]);
    let mut media_data = LOCATION.to_vec();
    let mut track_boxes = Vec::new();
    for (track_id, (handler_type, sample)) in (1..).zip(tracks) {
        let offset = file_type.len() + BOX_HEADER_LENGTH + media_data.len();
        track_boxes.extend(build_track(track_id, handler_type, Some((offset, sample.len()))));
        media_data.extend_from_slice(sample);
    }
    let movie = build_box(
        b"moov",
        &[
            &build_movie_header(duration_milliseconds),
            &track_boxes,
            &build_box(b"udta", &[LOCATION]),
            &build_box(b"meta", &[LOCATION]),
        ],
    );
    [file_type, build_box(b"mdat", &[&media_data]), movie, build_box(b"uuid", &[LOCATION])].concat()
}

/// Builds a movie whose header states no duration, with one fragment per second.
pub fn build_fragmented_video(seconds: usize) -> Vec<u8> {
    let defaults = Trex {
        track_id: 1,
        default_sample_duration: MILLISECOND_TIMESCALE,
        default_sample_size: VIDEO_SAMPLE.len() as u32,
        ..Default::default()
    };
    let extends = build_box(b"mvex", &[&encode_atom(defaults)]);
    let movie = build_box(b"moov", &[&build_movie_header(0), &build_track(1, b"vide", None), &extends]);
    let data_offset = build_movie_fragment(0).len() + BOX_HEADER_LENGTH;
    let fragment = [build_movie_fragment(data_offset as i32), build_box(b"mdat", &[VIDEO_SAMPLE, LOCATION])];
    [build_box(b"ftyp", &[b"iso5", &[0; 4]]), movie, fragment.concat().repeat(seconds)].concat()
}

fn build_movie_fragment(data_offset: i32) -> Vec<u8> {
    let header = Tfhd { track_id: 1, default_base_is_moof: true, ..Default::default() };
    let run = Trun {
        data_offset: Some(data_offset),
        samples: TrunSamples::Inherited { count: 1, first_flags: None },
    };
    build_box(b"moof", &[&build_box(b"traf", &[&encode_atom(header), &encode_atom(run)])])
}

fn build_movie_header(duration_milliseconds: u64) -> Vec<u8> {
    encode_atom(Mvhd {
        timescale: MILLISECOND_TIMESCALE,
        duration: duration_milliseconds,
        ..Default::default()
    })
}

/// `sample` is the file offset and the length of the track's only sample.
fn build_track(track_id: u32, handler_type: &[u8; 4], sample: Option<(usize, usize)>) -> Vec<u8> {
    let (offsets, sizes) = sample.iter().map(|&(offset, length)| (offset as u32, length as u32)).unzip();
    let run = StscEntry { first_chunk: 1, samples_per_chunk: 1, sample_description_index: 1 };
    let sample_table = build_box(
        b"stbl",
        &[
            &encode_atom(Stsc { entries: vec![run] }),
            &encode_atom(Stsz { samples: StszSamples::Different { sizes } }),
            &encode_atom(Stco { entries: offsets }),
        ],
    );
    let media = build_box(
        b"mdia",
        &[
            &encode_atom(Mdhd {
                timescale: MILLISECOND_TIMESCALE,
                language: "und".to_owned(),
                ..Default::default()
            }),
            &build_box(b"hdlr", &[&[0; 8], handler_type, &[0; 13]]),
            &build_box(b"minf", &[&sample_table]),
        ],
    );
    build_box(
        b"trak",
        &[&encode_atom(Tkhd { track_id, ..Default::default() }), &media, &build_box(b"udta", &[LOCATION])],
    )
}

fn build_box(kind: &[u8; 4], parts: &[&[u8]]) -> Vec<u8> {
    let body = parts.concat();
    [&((BOX_HEADER_LENGTH + body.len()) as u32).to_be_bytes(), kind, body.as_slice()].concat()
}

fn encode_atom(atom: impl Encode) -> Vec<u8> {
    let mut bytes = Vec::new();
    atom.encode(&mut bytes).unwrap();
    bytes
}
