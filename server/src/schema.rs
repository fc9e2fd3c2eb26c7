// @generated automatically by Diesel CLI.

diesel::table! {
    applications (id) {
        id -> Int4,
        event_id -> Int4,
        circle_id -> Int4,
        status -> Text,
        space_type -> Text,
        days -> Array<Nullable<Int4>>,
        snapshot -> Jsonb,
        cut_url -> Nullable<Text>,
        genre -> Text,
        notes -> Text,
        terms_accepted -> Bool,
        fee_yen -> Int4,
        bank_account -> Nullable<Jsonb>,
        payment_ref -> Nullable<Text>,
        submitted_at -> Nullable<Timestamptz>,
        transfer_reported_at -> Nullable<Timestamptz>,
        transfer_not_received_at -> Nullable<Timestamptz>,
        reminded_at -> Nullable<Timestamptz>,
        paid_at -> Nullable<Timestamptz>,
        payment_confirmed_by -> Nullable<Uuid>,
        decided_at -> Nullable<Timestamptz>,
        decided_by -> Nullable<Uuid>,
        cancelled_at -> Nullable<Timestamptz>,
        refund_yen -> Int4,
        refunded_at -> Nullable<Timestamptz>,
        refunded_by -> Nullable<Uuid>,
        created_at -> Timestamptz,
        updated_at -> Timestamptz,
        received_yen -> Int4,
        manually_confirmed_yen -> Int4,
        refunded_yen -> Int4,
    }
}

diesel::table! {
    artwork_images (artwork_id, image_index) {
        artwork_id -> Int4,
        image_index -> Int4,
        url -> Text,
    }
}

diesel::table! {
    artworks (id) {
        id -> Int4,
        circle_id -> Int4,
        title -> Text,
        description -> Text,
        video_url -> Nullable<Text>,
        adult -> Bool,
        created_at -> Timestamptz,
        idempotency_key -> Nullable<Uuid>,
    }
}

diesel::table! {
    blocks (blocker_user_id, blocked_user_id) {
        blocker_user_id -> Uuid,
        blocked_user_id -> Uuid,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    checks (user_id, participation_id) {
        user_id -> Uuid,
        participation_id -> Int4,
        event_id -> Int4,
        checked -> Bool,
        checked_updated_at -> Nullable<Timestamptz>,
        color_label -> Text,
        color_label_updated_at -> Nullable<Timestamptz>,
        memo -> Text,
        memo_updated_at -> Nullable<Timestamptz>,
        sort_order -> Int4,
        sort_order_updated_at -> Nullable<Timestamptz>,
        visited -> Bool,
        visited_updated_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    circles (id) {
        id -> Int4,
        owner_user_id -> Nullable<Uuid>,
        name -> Text,
        name_kana -> Text,
        rep_name -> Text,
        rep_name_kana -> Text,
        genre -> Text,
        bio -> Text,
        links -> Array<Nullable<Text>>,
        icon_url -> Nullable<Text>,
        erased_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    deletion_requests (id) {
        id -> Int4,
        user_id -> Nullable<Uuid>,
        status -> Text,
        requested_at -> Timestamptz,
        completed_at -> Nullable<Timestamptz>,
        completed_by -> Nullable<Uuid>,
    }
}

diesel::table! {
    event_organizers (event_id, user_id) {
        event_id -> Int4,
        user_id -> Uuid,
    }
}

diesel::table! {
    events (id) {
        id -> Int4,
        name -> Text,
        start_date -> Date,
        end_date -> Date,
        venue_name -> Text,
        time_zone -> Text,
        banner_url -> Nullable<Text>,
        status -> Text,
        applications_enabled -> Bool,
        apply_opens_at -> Nullable<Timestamptz>,
        apply_closes_at -> Nullable<Timestamptz>,
        single_fee_yen -> Int4,
        double_fee_yen -> Int4,
        cut_width -> Int4,
        cut_height -> Int4,
        genres -> Array<Nullable<Text>>,
        terms -> Text,
        bank_account -> Nullable<Jsonb>,
        payment_deadline -> Nullable<Timestamptz>,
        layout_version -> Int4,
        catalog_version -> Int4,
        layout_catalog_version -> Int4,
        created_at -> Timestamptz,
        idempotency_key -> Nullable<Uuid>,
    }
}

diesel::table! {
    landmarks (id) {
        id -> Int4,
        event_id -> Int4,
        hall -> Text,
        kind -> Text,
        label -> Text,
        x -> Float8,
        y -> Float8,
        w -> Float8,
        h -> Float8,
        idempotency_key -> Nullable<Uuid>,
    }
}

diesel::table! {
    media (url) {
        url -> Text,
        owner_user_id -> Nullable<Uuid>,
        kind -> Text,
        uploaded_byte_count -> Int4,
        byte_count -> Int4,
        thumbnail_byte_count -> Int4,
        width -> Nullable<Int4>,
        height -> Nullable<Int4>,
        created_at -> Timestamptz,
        taken_down -> Bool,
    }
}

diesel::table! {
    messages (id) {
        id -> Int4,
        circle_id -> Int4,
        author_user_id -> Uuid,
        body -> Text,
        created_at -> Timestamptz,
        is_read -> Bool,
        reply_body -> Nullable<Text>,
        replied_at -> Nullable<Timestamptz>,
        idempotency_key -> Nullable<Uuid>,
    }
}

diesel::table! {
    outgoing_mails (id) {
        id -> Int4,
        user_id -> Uuid,
        recipient -> Text,
        language -> Text,
        subject -> Text,
        body -> Text,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    participations (id) {
        id -> Int4,
        event_id -> Int4,
        circle_id -> Int4,
        application_id -> Nullable<Int4>,
        external_id -> Nullable<Text>,
        day -> Int4,
        cut_url -> Nullable<Text>,
        published -> Bool,
        withdrawn_at -> Nullable<Timestamptz>,
        mailed_space_code -> Nullable<Text>,
        catalog_version -> Int4,
    }
}

diesel::table! {
    password_reset_attempts (email_digest) {
        email_digest -> Text,
        attempt_count -> Int4,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    password_reset_codes (user_id) {
        user_id -> Uuid,
        code_digest -> Text,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    placements (space_id, day) {
        space_id -> Int4,
        day -> Int4,
        participation_id -> Int4,
    }
}

diesel::table! {
    products (id) {
        id -> Int4,
        participation_id -> Int4,
        title -> Text,
        price_yen -> Int4,
        image_url -> Nullable<Text>,
        artwork_id -> Nullable<Int4>,
        adult -> Bool,
        sold_out -> Bool,
        sort_order -> Int4,
    }
}

diesel::table! {
    reports (id) {
        id -> Int4,
        reporter_user_id -> Nullable<Uuid>,
        target_type -> Text,
        target_id -> Int4,
        circle_id -> Int4,
        author_user_id -> Nullable<Uuid>,
        content -> Nullable<Jsonb>,
        reason -> Text,
        details -> Text,
        status -> Text,
        created_at -> Timestamptz,
        resolved_at -> Nullable<Timestamptz>,
        resolved_by -> Nullable<Uuid>,
    }
}

diesel::table! {
    sessions (id) {
        id -> Uuid,
        user_id -> Uuid,
        created_at -> Timestamptz,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    shopping_items (user_id, id) {
        user_id -> Uuid,
        id -> Uuid,
        participation_id -> Int4,
        event_id -> Int4,
        product_id -> Nullable<Int4>,
        product_id_updated_at -> Nullable<Timestamptz>,
        title -> Text,
        title_updated_at -> Nullable<Timestamptz>,
        price_yen -> Int4,
        price_yen_updated_at -> Nullable<Timestamptz>,
        quantity -> Int4,
        quantity_updated_at -> Nullable<Timestamptz>,
        status -> Text,
        status_updated_at -> Nullable<Timestamptz>,
        deleted -> Bool,
        deleted_updated_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    social_authorizations (state_digest) {
        state_digest -> Text,
        provider_id -> Text,
        nonce -> Text,
        pkce_verifier -> Text,
        app_redirect_uri -> Text,
        app_code_challenge -> Text,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    social_identities (issuer, subject) {
        issuer -> Text,
        subject -> Text,
        user_id -> Uuid,
    }
}

diesel::table! {
    social_sign_in_codes (code_digest) {
        code_digest -> Text,
        app_code_challenge -> Text,
        issuer -> Text,
        subject -> Text,
        email -> Nullable<Text>,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    spaces (id) {
        id -> Int4,
        event_id -> Int4,
        day -> Nullable<Int4>,
        hall -> Text,
        block -> Text,
        number -> Int4,
        side -> Nullable<Text>,
        x -> Float8,
        y -> Float8,
        w -> Float8,
        h -> Float8,
        rotation -> Float8,
        sort_order -> Int4,
    }
}

diesel::table! {
    statement_mappings (organizer_user_id) {
        organizer_user_id -> Uuid,
        date_column -> Text,
        amount_column -> Text,
        payer_column -> Text,
        balance_column -> Nullable<Text>,
        row_id_column -> Nullable<Text>,
        account_column -> Nullable<Text>,
    }
}

diesel::table! {
    statement_rows (id) {
        id -> Int4,
        organizer_user_id -> Nullable<Uuid>,
        fingerprint -> Bytea,
        deposit_date -> Date,
        amount_yen -> Int8,
        payer -> Text,
        status -> Text,
        review_reason -> Nullable<Text>,
        application_id -> Nullable<Int4>,
        imported_at -> Timestamptz,
        reviewed_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    taken_down_images (owner_user_id, digest) {
        owner_user_id -> Uuid,
        digest -> Bytea,
    }
}

diesel::table! {
    users (id) {
        id -> Uuid,
        email -> Nullable<Text>,
        password_hash -> Nullable<Text>,
        provider_email -> Nullable<Text>,
        display_name -> Text,
        language -> Text,
        is_administrator -> Bool,
        adult_confirmed_at -> Nullable<Timestamptz>,
        deletion_requested_at -> Nullable<Timestamptz>,
        created_at -> Timestamptz,
    }
}

diesel::joinable!(applications -> circles (circle_id));
diesel::joinable!(applications -> events (event_id));
diesel::joinable!(applications -> media (cut_url));
diesel::joinable!(artwork_images -> artworks (artwork_id));
diesel::joinable!(artwork_images -> media (url));
diesel::joinable!(artworks -> circles (circle_id));
diesel::joinable!(artworks -> media (video_url));
diesel::joinable!(checks -> events (event_id));
diesel::joinable!(checks -> participations (participation_id));
diesel::joinable!(checks -> users (user_id));
diesel::joinable!(circles -> media (icon_url));
diesel::joinable!(circles -> users (owner_user_id));
diesel::joinable!(event_organizers -> events (event_id));
diesel::joinable!(event_organizers -> users (user_id));
diesel::joinable!(events -> media (banner_url));
diesel::joinable!(landmarks -> events (event_id));
diesel::joinable!(media -> users (owner_user_id));
diesel::joinable!(messages -> circles (circle_id));
diesel::joinable!(messages -> users (author_user_id));
diesel::joinable!(outgoing_mails -> users (user_id));
diesel::joinable!(participations -> applications (application_id));
diesel::joinable!(participations -> circles (circle_id));
diesel::joinable!(participations -> events (event_id));
diesel::joinable!(participations -> media (cut_url));
diesel::joinable!(password_reset_codes -> users (user_id));
diesel::joinable!(placements -> participations (participation_id));
diesel::joinable!(placements -> spaces (space_id));
diesel::joinable!(products -> artworks (artwork_id));
diesel::joinable!(products -> media (image_url));
diesel::joinable!(products -> participations (participation_id));
diesel::joinable!(reports -> circles (circle_id));
diesel::joinable!(sessions -> users (user_id));
diesel::joinable!(shopping_items -> events (event_id));
diesel::joinable!(shopping_items -> participations (participation_id));
diesel::joinable!(shopping_items -> users (user_id));
diesel::joinable!(social_identities -> users (user_id));
diesel::joinable!(spaces -> events (event_id));
diesel::joinable!(statement_mappings -> users (organizer_user_id));
diesel::joinable!(statement_rows -> applications (application_id));
diesel::joinable!(statement_rows -> users (organizer_user_id));
diesel::joinable!(taken_down_images -> users (owner_user_id));

diesel::allow_tables_to_appear_in_same_query!(
    applications,
    artwork_images,
    artworks,
    blocks,
    checks,
    circles,
    deletion_requests,
    event_organizers,
    events,
    landmarks,
    media,
    messages,
    outgoing_mails,
    participations,
    password_reset_attempts,
    password_reset_codes,
    placements,
    products,
    reports,
    sessions,
    shopping_items,
    social_authorizations,
    social_identities,
    social_sign_in_codes,
    spaces,
    statement_mappings,
    statement_rows,
    taken_down_images,
    users,
);
