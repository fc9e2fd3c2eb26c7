//! Random access to the boxes of an MP4 or QuickTime file, without loading the file into memory.

use std::fs::File;
use std::io::{self, Read, Seek, SeekFrom, Write};
use std::ops::Range;

use mp4_atom::{Atom, FourCC, Header, ReadFrom};

use super::VideoError;

const HEADER_LENGTH: u64 = 8;
const KIND_OFFSET: u64 = 4;
/// A 60 s video at 240 frames a second with one fragment per frame has 28,800 top-level boxes.
const MAX_SIBLING_COUNT: usize = 50_000;
/// The largest box that is decoded in memory. Sample tables of a 60 s video are below 200 KB.
const MAX_DECODED_BOX_LENGTH: u64 = 1_048_576;

#[derive(Debug, Clone)]
pub struct BoxLocation {
    pub kind: FourCC,
    pub header_offset: u64,
    pub body: Range<u64>,
}

impl BoxLocation {
    pub fn has_kind(&self, kind: &[u8; 4]) -> bool {
        self.kind == FourCC::new(kind)
    }

    pub fn has_any_kind(&self, kinds: &[&[u8; 4]]) -> bool {
        kinds.iter().any(|kind| self.has_kind(kind))
    }
}

pub fn find_box<'a>(boxes: &'a [BoxLocation], kind: &[u8; 4]) -> Result<&'a BoxLocation, VideoError> {
    boxes.iter().find(|location| location.has_kind(kind)).ok_or(VideoError::Malformed)
}

pub struct BoxFile<'a>(pub &'a File);

impl BoxFile<'_> {
    pub fn list_top_level_boxes(&mut self) -> Result<Vec<BoxLocation>, VideoError> {
        let file_length = self.0.seek(SeekFrom::End(0))?;
        self.list_boxes(&(0..file_length))
    }

    /// Lists the children of the first box of `kind` in `boxes`.
    pub fn list_children(
        &mut self,
        boxes: &[BoxLocation],
        kind: &[u8; 4],
    ) -> Result<Vec<BoxLocation>, VideoError> {
        self.list_boxes(&find_box(boxes, kind)?.body)
    }

    /// Lists the boxes in `range`, each of which must end within it. Fewer than 8 trailing bytes are
    /// ignored: QuickTime ends some containers with a 4-byte terminator.
    pub fn list_boxes(&mut self, range: &Range<u64>) -> Result<Vec<BoxLocation>, VideoError> {
        let mut boxes = Vec::new();
        let mut header_offset = range.start;
        while header_offset + HEADER_LENGTH <= range.end {
            self.0.seek(SeekFrom::Start(header_offset))?;
            let header = Header::read_from(&mut self.0)?;
            let body_start = self.0.stream_position()?;
            let body_end = header.size.map_or(range.end, |size| body_start.saturating_add(size as u64));
            if body_end > range.end || boxes.len() == MAX_SIBLING_COUNT {
                return Err(VideoError::Malformed);
            }
            boxes.push(BoxLocation { kind: header.kind, header_offset, body: body_start..body_end });
            header_offset = body_end;
        }
        Ok(boxes)
    }

    pub fn decode_box<T: Atom>(&mut self, location: &BoxLocation) -> Result<T, VideoError> {
        let length = location.body.end - location.body.start;
        if length > MAX_DECODED_BOX_LENGTH {
            return Err(VideoError::Malformed);
        }
        let mut body = vec![0; length as usize];
        self.0.seek(SeekFrom::Start(location.body.start))?;
        self.0.read_exact(&mut body)?;
        Ok(T::decode_body(&mut body.as_slice())?)
    }

    /// Decodes the first box of type `T` in `boxes`.
    pub fn decode_first_box<T: Atom>(&mut self, boxes: &[BoxLocation]) -> Result<T, VideoError> {
        self.decode_box(find_box(boxes, &T::KIND.into())?)
    }

    /// Reads `N` bytes at `offset` in the body of a box.
    pub fn read_field<const N: usize>(
        &mut self,
        location: &BoxLocation,
        offset: u64,
    ) -> Result<[u8; N], VideoError> {
        let field_start = location.body.start + offset;
        if field_start + N as u64 > location.body.end {
            return Err(VideoError::Malformed);
        }
        let mut field = [0; N];
        self.0.seek(SeekFrom::Start(field_start))?;
        self.0.read_exact(&mut field)?;
        Ok(field)
    }

    /// Turns a box into zero-filled `free` padding, so that every file offset stays valid.
    pub fn erase_box(&mut self, location: &BoxLocation) -> io::Result<()> {
        self.0.seek(SeekFrom::Start(location.header_offset + KIND_OFFSET))?;
        self.0.write_all(b"free")?;
        self.write_zeros(&location.body)
    }

    pub fn write_zeros(&mut self, range: &Range<u64>) -> io::Result<()> {
        self.0.seek(SeekFrom::Start(range.start))?;
        io::copy(&mut io::repeat(0).take(range.end - range.start), &mut self.0)?;
        Ok(())
    }
}
