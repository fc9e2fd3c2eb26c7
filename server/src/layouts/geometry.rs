use crate::spaces::Space;

/// Rounded coordinates make neighboring spaces intersect slightly. An intersection counts as an overlap only
/// if it is deeper than this fraction of the shortest edge.
const OVERLAP_TOLERANCE: f64 = 0.1;
/// A gap between two tables of a row is an aisle if it is wider than this fraction of the shortest edge.
const ADJACENCY_TOLERANCE: f64 = 0.25;

#[derive(Clone, Copy)]
pub struct Vector {
    pub x: f64,
    pub y: f64,
}

impl Vector {
    fn compute_dot_product(self, other: Self) -> f64 {
        self.x * other.x + self.y * other.y
    }
}

/// An axis-aligned bounding box.
#[derive(Clone, Copy)]
pub struct Bounds {
    pub min: Vector,
    pub max: Vector,
}

impl Bounds {
    pub fn compute_union(self, other: Self) -> Self {
        Self {
            min: Vector { x: self.min.x.min(other.min.x), y: self.min.y.min(other.min.y) },
            max: Vector { x: self.max.x.max(other.max.x), y: self.max.y.max(other.max.y) },
        }
    }

    pub fn intersects_bounds(self, other: Self) -> bool {
        self.min.x < other.max.x
            && other.min.x < self.max.x
            && self.min.y < other.max.y
            && other.min.y < self.max.y
    }

    pub fn is_wider_than_high(self) -> bool {
        self.max.x - self.min.x > self.max.y - self.min.y
    }
}

pub struct RotatedRectangle {
    pub center: Vector,
    width: f64,
    height: f64,
    /// Unit vectors along the width and the height.
    axes: [Vector; 2],
}

impl From<&Space> for RotatedRectangle {
    fn from(space: &Space) -> Self {
        let (sine, cosine) = space.rotation.to_radians().sin_cos();
        Self {
            center: Vector { x: space.x + space.w / 2.0, y: space.y + space.h / 2.0 },
            width: space.w,
            height: space.h,
            axes: [Vector { x: cosine, y: sine }, Vector { x: -sine, y: cosine }],
        }
    }
}

impl RotatedRectangle {
    pub fn compute_bounds(&self) -> Bounds {
        let radius_x = self.project_radius(Vector { x: 1.0, y: 0.0 });
        let radius_y = self.project_radius(Vector { x: 0.0, y: 1.0 });
        Bounds {
            min: Vector { x: self.center.x - radius_x, y: self.center.y - radius_y },
            max: Vector { x: self.center.x + radius_x, y: self.center.y + radius_y },
        }
    }

    /// Applies the separating axis theorem: two rectangles overlap if their projections do on all four edge axes.
    pub fn overlaps_rectangle(&self, other: &Self) -> bool {
        let shortest_edge = self.width.min(self.height).min(other.width).min(other.height);
        let offset = Vector { x: other.center.x - self.center.x, y: other.center.y - self.center.y };
        self.axes.into_iter().chain(other.axes).all(|axis| {
            let depth = self.project_radius(axis) + other.project_radius(axis)
                - offset.compute_dot_product(axis).abs();
            depth > shortest_edge * OVERLAP_TOLERANCE
        })
    }

    /// Returns half the length of the rectangle's projection onto the unit vector `axis`.
    fn project_radius(&self, axis: Vector) -> f64 {
        let [width_axis, height_axis] = self.axes;
        (self.width * width_axis.compute_dot_product(axis).abs()
            + self.height * height_axis.compute_dot_product(axis).abs())
            / 2.0
    }
}

/// Returns whether `second` continues the row of `first`, rather than standing behind it or across an aisle.
pub fn are_end_to_end(first: &Space, second: &Space) -> bool {
    let (first, second) = (RotatedRectangle::from(first), RotatedRectangle::from(second));
    let offset = Vector { x: second.center.x - first.center.x, y: second.center.y - first.center.y };
    let max_gap = first.width.min(first.height) * ADJACENCY_TOLERANCE;
    let continues_along = |row_axis: Vector, cross_axis: Vector| {
        let gap = offset.compute_dot_product(row_axis).abs()
            - first.project_radius(row_axis)
            - second.project_radius(row_axis);
        gap <= max_gap && offset.compute_dot_product(cross_axis).abs() <= max_gap
    };
    // A row runs along the longer edge of its tables.
    let [width_axis, height_axis] = first.axes;
    (first.width >= first.height && continues_along(width_axis, height_axis))
        || (first.height >= first.width && continues_along(height_axis, width_axis))
}
