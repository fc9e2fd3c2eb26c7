//! The number that a payer types before their name: seven random digits and a Luhn check digit.

const PAYMENT_REFERENCE_LENGTH: usize = 8;

/// The first digit is never zero, because spreadsheets drop leading zeros.
pub fn generate_payment_reference() -> String {
    let payload = rand::random_range(1_000_000..10_000_000_u32).to_string();
    format!("{payload}{}", compute_check_digit(payload.as_bytes()))
}

pub fn is_valid_payment_reference(text: &str) -> bool {
    let Some((check_digit, payload)) = text.as_bytes().split_last() else {
        return false;
    };
    text.len() == PAYMENT_REFERENCE_LENGTH
        && text.bytes().all(|byte| byte.is_ascii_digit())
        && u32::from(check_digit - b'0') == compute_check_digit(payload)
}

/// `payload` holds ASCII digits only.
fn compute_check_digit(payload: &[u8]) -> u32 {
    let mut sum = 0;
    for (index, byte) in payload.iter().rev().enumerate() {
        let weight = if index % 2 == 0 { 2 } else { 1 };
        let product = u32::from(byte - b'0') * weight;
        sum += product / 10 + product % 10;
    }
    (10 - sum % 10) % 10
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn accepts_a_correct_check_digit() {
        assert!(is_valid_payment_reference("12345674"));
    }

    #[test]
    fn rejects_a_mistyped_or_transposed_digit() {
        for reference in ["12345675", "12845674", "21345674"] {
            assert!(!is_valid_payment_reference(reference), "{reference}");
        }
    }

    #[test]
    fn rejects_text_that_is_not_eight_ascii_digits() {
        for reference in ["", "1234566", "012345674", "1234567x", "１２34"] {
            assert!(!is_valid_payment_reference(reference), "{reference}");
        }
    }

    #[test]
    fn generated_references_are_valid() {
        for _ in 0..1000 {
            let reference = generate_payment_reference();
            assert!(is_valid_payment_reference(&reference), "{reference}");
        }
    }
}
