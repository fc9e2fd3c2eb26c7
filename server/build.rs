fn main() {
    // Cargo does not track the files that `embed_migrations!` reads.
    println!("cargo:rerun-if-changed=migrations");
}
