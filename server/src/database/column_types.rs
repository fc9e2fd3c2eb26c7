//! Conversions for array and `jsonb` columns.

use diesel::deserialize::{self, FromSql, Queryable};
use diesel::pg::Pg;
use diesel::sql_types::{Array, Nullable, SqlType};

/// Reads an array column whose CHECK constraint excludes NULL elements, which Diesel cannot know.
///
/// Use it as `#[diesel(deserialize_as = NonNullArray<String>)]` on a `Vec<String>` field.
pub struct NonNullArray<T>(pub Vec<T>);

impl<T, Element> Queryable<Array<Nullable<Element>>, Pg> for NonNullArray<T>
where
    Element: SqlType + 'static,
    Vec<Option<T>>: FromSql<Array<Nullable<Element>>, Pg>,
{
    type Row = Vec<Option<T>>;

    fn build(elements: Self::Row) -> deserialize::Result<Self> {
        Ok(Self(elements.into_iter().collect::<Option<_>>().ok_or("array contains NULL")?))
    }
}

impl<T> From<NonNullArray<T>> for Vec<T> {
    fn from(array: NonNullArray<T>) -> Self {
        array.0
    }
}

/// Stores a Serde type in a `jsonb` column. The type also derives `AsExpression` and `FromSqlRow`.
#[macro_export]
macro_rules! impl_jsonb_column {
    ($name:ty) => {
        const _: () = {
            use diesel::deserialize::{self, FromSql};
            use diesel::pg::{Pg, PgValue};
            use diesel::serialize::{self, Output, ToSql};
            use diesel::sql_types::Jsonb;

            impl FromSql<Jsonb, Pg> for $name {
                fn from_sql(bytes: PgValue<'_>) -> deserialize::Result<Self> {
                    Ok(serde_json::from_value(FromSql::<Jsonb, Pg>::from_sql(bytes)?)?)
                }
            }

            impl ToSql<Jsonb, Pg> for $name {
                fn to_sql<'b>(&'b self, output: &mut Output<'b, '_, Pg>) -> serialize::Result {
                    ToSql::<Jsonb, Pg>::to_sql(&serde_json::to_value(self)?, &mut output.reborrow())
                }
            }
        };
    };
}
