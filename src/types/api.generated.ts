// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Account */
        get: operations["get_account"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Profile */
        patch: operations["update_profile"];
        trace?: never;
    };
    "/account/privacy": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Privacy */
        get: operations["get_privacy"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Privacy */
        patch: operations["update_privacy"];
        trace?: never;
    };
    "/account/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Account */
        get: operations["export_account"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/delete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Delete Account */
        post: operations["delete_account"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/activities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Activities */
        get: operations["list_activities"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/activities/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count Unread Activities */
        get: operations["count_unread_activities"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/activities/{activity_id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Mark Activities Read
         * @description Mark this activity and every older one as read.
         */
        put: operations["mark_activities_read"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Up */
        post: operations["sign_up"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Log In */
        post: operations["log_in"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Code */
        post: operations["request_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify Code */
        post: operations["verify_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password/reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reset Password */
        post: operations["reset_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Refresh Token */
        post: operations["refresh_token"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Log Out */
        post: operations["log_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Blocked Users */
        get: operations["list_blocked_users"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks/{user_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Block User */
        put: operations["block_user"];
        post?: never;
        /** Unblock User */
        delete: operations["unblock_user"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts/{post_id}/comments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Comments */
        get: operations["list_comments"];
        put?: never;
        /** Create Comment */
        post: operations["create_comment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/comments/{comment_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Comment */
        delete: operations["delete_comment"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/content/availability": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Check Content Availability */
        post: operations["check_content_availability"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Conversations */
        get: operations["list_conversations"];
        put?: never;
        /** Create Conversation */
        post: operations["create_conversation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/sync-state": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Sync State */
        get: operations["get_sync_state"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{conversation_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Conversation */
        get: operations["get_conversation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Group */
        patch: operations["update_group"];
        trace?: never;
    };
    "/conversations/{conversation_id}/settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Chat Settings */
        patch: operations["update_chat_settings"];
        trace?: never;
    };
    "/account/email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Confirm Email */
        put: operations["confirm_email"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change Password */
        put: operations["change_password"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Devices */
        get: operations["list_devices"];
        put?: never;
        post?: never;
        /** Sign Out Other Devices */
        delete: operations["sign_out_other_devices"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/devices/{device_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Sign Out Device */
        delete: operations["sign_out_device"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friendships": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Friendships */
        get: operations["list_friendships"];
        put?: never;
        /** Request Friendship */
        post: operations["request_friendship"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friendships/{friendship_id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept Request */
        post: operations["accept_request"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friendships/{friendship_id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline Request */
        post: operations["decline_request"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friendships/{friendship_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Friendship */
        delete: operations["delete_friendship"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{conversation_id}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Members */
        get: operations["list_members"];
        put?: never;
        /** Add Members */
        post: operations["add_members"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{conversation_id}/members/{user_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Remove Member
         * @description Remove a member. With the caller's own id, leave the group.
         */
        delete: operations["remove_member"];
        options?: never;
        head?: never;
        /** Change Member Role */
        patch: operations["change_member_role"];
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Health */
        get: operations["get_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Readiness */
        get: operations["get_readiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{conversation_id}/invite-link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Invite Link */
        get: operations["get_invite_link"];
        put?: never;
        /**
         * Replace Invite Link
         * @description Create a link. The previous one stops working.
         */
        post: operations["replace_invite_link"];
        /** Revoke Invite Link */
        delete: operations["revoke_invite_link"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/{token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Invite Preview */
        get: operations["get_invite_preview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/{token}/photo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Invite Photo */
        get: operations["download_invite_photo"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/{token}/join": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Join Group */
        post: operations["join_group"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/link-previews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Link Preview */
        post: operations["create_link_preview"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Upload */
        post: operations["create_upload"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/availability": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Check Media Availability */
        post: operations["check_media_availability"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{media_id}/content": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Media Content */
        get: operations["download_media_content"];
        /** Upload Media Content */
        put: operations["upload_media_content"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{media_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Media */
        get: operations["get_media"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{media_id}/thumbnail": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Media Thumbnail */
        get: operations["download_media_thumbnail"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{conversation_id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List History */
        get: operations["list_history"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{conversation_id}/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Changes */
        get: operations["list_changes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{conversation_id}/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Shared Media */
        get: operations["list_shared_media"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{conversation_id}/pinned-messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Pinned Messages */
        get: operations["list_pinned_messages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/messages/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search Messages */
        get: operations["search_messages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/messages/{message_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Message */
        get: operations["get_message"];
        put?: never;
        post?: never;
        /** Delete Message */
        delete: operations["delete_message"];
        options?: never;
        head?: never;
        /** Edit Message */
        patch: operations["edit_message"];
        trace?: never;
    };
    "/messages/{message_id}/reaction": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Reaction */
        put: operations["set_reaction"];
        post?: never;
        /** Remove Reaction */
        delete: operations["remove_reaction"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/messages/{message_id}/pin": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Pin Message */
        put: operations["pin_message"];
        post?: never;
        /** Unpin Message */
        delete: operations["unpin_message"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/notification-preferences": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Notification Preferences */
        get: operations["get_notification_preferences"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Notification Preferences */
        patch: operations["update_notification_preferences"];
        trace?: never;
    };
    "/push-tokens/{endpoint_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Register Push Token */
        put: operations["register_push_token"];
        post?: never;
        /** Delete Push Token */
        delete: operations["delete_push_token"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Feed */
        get: operations["list_feed"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{user_id}/posts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Timeline */
        get: operations["list_timeline"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Post */
        post: operations["create_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts/{post_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Post */
        get: operations["get_post"];
        put?: never;
        post?: never;
        /** Delete Post */
        delete: operations["delete_post"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts/{post_id}/like": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Like Post */
        put: operations["like_post"];
        post?: never;
        /** Unlike Post */
        delete: operations["unlike_post"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts/{post_id}/likes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Likers */
        get: operations["list_likers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/presence": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Online Friends */
        get: operations["list_online_friends"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/purchases/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify Purchase */
        post: operations["verify_purchase"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/purchases/app-store-notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Receive App Store Notification
         * @description Called by the App Store. The payload's signature authenticates the request.
         */
        post: operations["receive_app_store_notification"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Report */
        post: operations["create_report"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sticker-packs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Sticker Packs */
        get: operations["list_sticker_packs"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sticker-packs/{pack_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Sticker Pack */
        get: operations["get_sticker_pack"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sticker-packs/{pack_id}/added": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Add Sticker Pack */
        put: operations["add_sticker_pack"];
        post?: never;
        /** Remove Sticker Pack */
        delete: operations["remove_sticker_pack"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stickers/{sticker_id}/image": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Sticker Image
         * @description Needs no token, because the store previews every sticker to everyone.
         */
        get: operations["get_sticker_image"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stories": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Stories */
        get: operations["list_stories"];
        put?: never;
        /** Create Story */
        post: operations["create_story"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{user_id}/stories": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List User Stories */
        get: operations["list_user_stories"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stories/{story_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Story */
        get: operations["get_story"];
        put?: never;
        post?: never;
        /** Delete Story */
        delete: operations["delete_story"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stories/{story_id}/view": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Record Story View */
        put: operations["record_story_view"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stories/{story_id}/views": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Story Views */
        get: operations["list_story_views"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search Users */
        get: operations["search_users"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{user_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Profile */
        get: operations["get_profile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /**
         * Account
         * @description The caller's own user.
         */
        Account: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Handle */
            handle: string;
            /** Displayname */
            displayName: string;
            /** Avatarmediaid */
            avatarMediaId: string | null;
            /**
             * Isdeleted
             * @default false
             */
            isDeleted: boolean;
            /** Bio */
            bio: string;
            /** Backgroundmediaid */
            backgroundMediaId: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Email */
            email: string;
            status: components["schemas"]["UserStatus"];
            /** Isemailconfirmed */
            isEmailConfirmed: boolean;
            /** Haspassword */
            hasPassword: boolean;
            /** Avatarurl */
            readonly avatarUrl: string | null;
            /** Backgroundurl */
            readonly backgroundUrl: string | null;
        };
        /** ActivityResponse */
        ActivityResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            type: components["schemas"]["ActivityType"];
            actor: components["schemas"]["UserSummary"];
            /**
             * Targetid
             * Format: uuid
             * @description The post, story or friendship
             */
            targetId: string;
            /**
             * Text
             * @description The comment, the reaction, or the liked post's text
             */
            text: string | null;
            /**
             * Mediaid
             * @description The story's media, or the post's first photo
             */
            mediaId: string | null;
            friendshipState: components["schemas"]["FriendshipState"] | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Isread */
            isRead: boolean;
        };
        /**
         * ActivityType
         * @enum {string}
         */
        ActivityType: "comment" | "like" | "storyReaction" | "friendRequest";
        /** AddMembersRequest */
        AddMembersRequest: {
            /** Userids */
            userIds: string[];
        };
        /** AppStoreNotification */
        AppStoreNotification: {
            /** Signedpayload */
            signedPayload: string;
        };
        /** AuthResponse */
        AuthResponse: {
            /** Accesstoken */
            accessToken: string;
            user: components["schemas"]["Account"];
            /**
             * Isrestored
             * @default false
             */
            isRestored: boolean;
            /**
             * Ispasswordrevoked
             * @default false
             */
            isPasswordRevoked: boolean;
        };
        /**
         * BlockedUser
         * @description The blocked user, with the fields of the block.
         */
        BlockedUser: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Handle */
            handle: string | null;
            /** Displayname */
            displayName: string;
            /** Avatarmediaid */
            avatarMediaId: string | null;
            /**
             * Isdeleted
             * @default false
             */
            isDeleted: boolean;
            /**
             * Blockerid
             * Format: uuid
             */
            blockerId: string;
            /**
             * Blockedid
             * Format: uuid
             */
            blockedId: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Avatarurl */
            readonly avatarUrl: string | null;
        };
        /**
         * ChangesPage
         * @description Changed messages and tombstones, by `changeSequence`.
         */
        ChangesPage: {
            /** Items */
            items: components["schemas"]["MessageResponse"][];
            /**
             * Nextcursor
             * @description `changeSequence` as text; present on the last page too
             */
            nextCursor: string;
            /**
             * Changesequence
             * @description The next `afterChangeSequence`; on the last page, the counter
             */
            changeSequence: number;
            /** Hasmore */
            hasMore: boolean;
            /** Cacheversion */
            cacheVersion: number;
        };
        /**
         * ChatSettingsUpdate
         * @description The caller's own settings for a conversation. An absent field stays as it is.
         */
        ChatSettingsUpdate: {
            mute?: components["schemas"]["MutePeriod"] | null;
            /** Ispinned */
            isPinned?: boolean | null;
            /** Isarchived */
            isArchived?: boolean | null;
            /** Hasseenrules */
            hasSeenRules?: boolean | null;
        };
        /** ClientEventAcknowledgements */
        ClientEventAcknowledgements: {
            /** Message:Forward */
            "message:forward": components["schemas"]["MessageAcknowledgement"] | components["schemas"]["ErrorAcknowledgement"];
            /** Message:Seen */
            "message:seen": components["schemas"]["EmptyAcknowledgement"] | components["schemas"]["ErrorAcknowledgement"];
            /** Message:Send */
            "message:send": components["schemas"]["MessageAcknowledgement"] | components["schemas"]["ErrorAcknowledgement"];
            /** Presence:Set */
            "presence:set": components["schemas"]["EmptyAcknowledgement"] | components["schemas"]["ErrorAcknowledgement"];
            /** Typing */
            typing: components["schemas"]["EmptyAcknowledgement"] | components["schemas"]["ErrorAcknowledgement"];
        };
        /** ClientEvents */
        ClientEvents: {
            "message:forward": components["schemas"]["ForwardMessageRequest"];
            "message:seen": components["schemas"]["SeenRequest"];
            "message:send": components["schemas"]["SendMessageRequest"];
            "presence:set": components["schemas"]["PresenceRequest"];
            typing: components["schemas"]["TypingRequest"];
        };
        /** CodeRequest */
        CodeRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** CodeVerification */
        CodeVerification: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Code */
            code: string;
            /** Devicename */
            deviceName?: string | null;
        };
        /** CommentRequest */
        CommentRequest: {
            /**
             * Id
             * Format: uuid
             * @description A repeated request with this id creates nothing.
             */
            id?: string;
            /** Text */
            text: string;
        };
        /** CommentResponse */
        CommentResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Postid
             * Format: uuid
             */
            postId: string;
            /**
             * Authorid
             * Format: uuid
             */
            authorId: string;
            author: components["schemas"]["UserSummary"];
            /** Text */
            text: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** ContentAvailability */
        ContentAvailability: {
            /** Unavailableitems */
            unavailableItems: components["schemas"]["ContentReference"][];
        };
        /** ContentAvailabilityRequest */
        ContentAvailabilityRequest: {
            /** Items */
            items: components["schemas"]["ContentReference"][];
        };
        /**
         * ContentKind
         * @enum {string}
         */
        ContentKind: "post" | "comment" | "story" | "profile" | "user";
        /** ContentReference */
        ContentReference: {
            kind: components["schemas"]["ContentKind"];
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** ConversationDetail */
        ConversationDetail: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Changesequence
             * @description The counter
             */
            changeSequence: number;
            /**
             * Lastreadsequence
             * @description The `sequenceNumber` that the caller has read to
             */
            lastReadSequence: number;
            membershipState: components["schemas"]["MembershipState"];
            /**
             * Cacheversion
             * @description A new value invalidates the cached messages
             */
            cacheVersion: number;
            /**
             * Fingerprint
             * @description Opaque. Covers all of ConversationDetail that the other fields do not
             */
            fingerprint: string;
            type: components["schemas"]["ConversationType"];
            /** @description The other user of a direct conversation */
            peer: components["schemas"]["UserSummary"] | null;
            /** @description The caller's relation to `peer` */
            relation: components["schemas"]["Relation"] | null;
            /** Name */
            name: string | null;
            /** Photomediaid */
            photoMediaId: string | null;
            /** Rules */
            rules: string | null;
            /** Hasseenrules */
            hasSeenRules: boolean;
            /** Onlyadminssend */
            onlyAdminsSend: boolean;
            /** Membercount */
            memberCount: number;
            role: components["schemas"]["MemberRole"];
            /** @description Null if the caller can send */
            sendRestriction: components["schemas"]["SendRestriction"] | null;
            /** Muted */
            muted: boolean;
            /**
             * Muteduntil
             * @description Null if not muted, or muted always
             */
            mutedUntil: string | null;
            /** Pinnedat */
            pinnedAt: string | null;
            /** Isarchived */
            isArchived: boolean;
            /**
             * Unreadcount
             * @description Others' messages after `lastReadSequence`, without system, deleted, hidden and collapsed ones; counted up to MAX_UNREAD_COUNT
             */
            unreadCount: number;
            /** Lastreadmessageid */
            lastReadMessageId: string | null;
            /**
             * Othersreadsequence
             * @description The furthest position that another user read
             */
            othersReadSequence: number;
            /** Othersreadat */
            othersReadAt: string | null;
            /** @description The newest that is not hidden */
            lastMessage: components["schemas"]["MessageResponse"] | null;
            /**
             * Lastmessageusers
             * @description The sender of `lastMessage`, and the users that its system event names
             */
            lastMessageUsers: components["schemas"]["UserSummary"][];
            /**
             * Lastmessageat
             * Format: date-time
             * @description The time that orders the chats list
             */
            lastMessageAt: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Participants
             * @description Everyone whose membership overlaps the caller's, the caller too, oldest first
             */
            participants: components["schemas"]["Participant"][];
            /** Photourl */
            readonly photoUrl: string | null;
        };
        /** ConversationRequest */
        ConversationRequest: {
            /**
             * Id
             * Format: uuid
             * @description A repeated request with this id creates nothing.
             */
            id?: string;
            type: components["schemas"]["ConversationType"];
            /**
             * Memberids
             * @description Without the caller
             */
            memberIds: string[];
            /** Name */
            name?: string | null;
            /** Photomediaid */
            photoMediaId?: string | null;
        };
        /**
         * ConversationResponse
         * @description A conversation as one user sees it, with what the chats list and the header show.
         */
        ConversationResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Changesequence
             * @description The counter
             */
            changeSequence: number;
            /**
             * Lastreadsequence
             * @description The `sequenceNumber` that the caller has read to
             */
            lastReadSequence: number;
            membershipState: components["schemas"]["MembershipState"];
            /**
             * Cacheversion
             * @description A new value invalidates the cached messages
             */
            cacheVersion: number;
            /**
             * Fingerprint
             * @description Opaque. Covers all of ConversationDetail that the other fields do not
             */
            fingerprint: string;
            type: components["schemas"]["ConversationType"];
            /** @description The other user of a direct conversation */
            peer: components["schemas"]["UserSummary"] | null;
            /** @description The caller's relation to `peer` */
            relation: components["schemas"]["Relation"] | null;
            /** Name */
            name: string | null;
            /** Photomediaid */
            photoMediaId: string | null;
            /** Rules */
            rules: string | null;
            /** Hasseenrules */
            hasSeenRules: boolean;
            /** Onlyadminssend */
            onlyAdminsSend: boolean;
            /** Membercount */
            memberCount: number;
            role: components["schemas"]["MemberRole"];
            /** @description Null if the caller can send */
            sendRestriction: components["schemas"]["SendRestriction"] | null;
            /** Muted */
            muted: boolean;
            /**
             * Muteduntil
             * @description Null if not muted, or muted always
             */
            mutedUntil: string | null;
            /** Pinnedat */
            pinnedAt: string | null;
            /** Isarchived */
            isArchived: boolean;
            /**
             * Unreadcount
             * @description Others' messages after `lastReadSequence`, without system, deleted, hidden and collapsed ones; counted up to MAX_UNREAD_COUNT
             */
            unreadCount: number;
            /** Lastreadmessageid */
            lastReadMessageId: string | null;
            /**
             * Othersreadsequence
             * @description The furthest position that another user read
             */
            othersReadSequence: number;
            /** Othersreadat */
            othersReadAt: string | null;
            /** @description The newest that is not hidden */
            lastMessage: components["schemas"]["MessageResponse"] | null;
            /**
             * Lastmessageusers
             * @description The sender of `lastMessage`, and the users that its system event names
             */
            lastMessageUsers: components["schemas"]["UserSummary"][];
            /**
             * Lastmessageat
             * Format: date-time
             * @description The time that orders the chats list
             */
            lastMessageAt: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Photourl */
            readonly photoUrl: string | null;
        };
        /**
         * ConversationSyncState
         * @description A device whose copy differs in any of these fields synchronizes the conversation.
         */
        ConversationSyncState: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Changesequence
             * @description The counter
             */
            changeSequence: number;
            /**
             * Lastreadsequence
             * @description The `sequenceNumber` that the caller has read to
             */
            lastReadSequence: number;
            membershipState: components["schemas"]["MembershipState"];
            /**
             * Cacheversion
             * @description A new value invalidates the cached messages
             */
            cacheVersion: number;
            /**
             * Fingerprint
             * @description Opaque. Covers all of ConversationDetail that the other fields do not
             */
            fingerprint: string;
        };
        /**
         * ConversationType
         * @enum {string}
         */
        ConversationType: "direct" | "group";
        /**
         * DeletionScope
         * @enum {string}
         */
        DeletionScope: "me" | "everyone";
        /** Device */
        Device: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Lastactiveat
             * Format: date-time
             */
            lastActiveAt: string;
            /** Iscurrent */
            isCurrent: boolean;
        };
        /** EmailConfirmation */
        EmailConfirmation: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Code */
            code: string;
        };
        /** EmptyAcknowledgement */
        EmptyAcknowledgement: Record<string, never>;
        /** ErrorAcknowledgement */
        ErrorAcknowledgement: {
            error: components["schemas"]["EventError"];
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Message */
            message: string;
            /** Field */
            field?: string | null;
        };
        /** EventError */
        EventError: {
            /** Code */
            code: string;
            /** Message */
            message: string;
            /** Retryable */
            retryable: boolean;
            /**
             * Field
             * @default null
             */
            field: string | null;
        };
        /**
         * ForwardMessageRequest
         * @description Copies `sourceMessageId` into `conversationId` as the new message `id`.
         */
        ForwardMessageRequest: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Conversationid
             * Format: uuid
             */
            conversationId: string;
            /**
             * Sourcemessageid
             * Format: uuid
             */
            sourceMessageId: string;
        };
        /** FriendRequest */
        FriendRequest: {
            /**
             * Addresseeid
             * Format: uuid
             */
            addresseeId: string;
        };
        /**
         * FriendshipFilter
         * @enum {string}
         */
        FriendshipFilter: "friends" | "received" | "sent";
        /**
         * FriendshipResponse
         * @description A friendship as one of its users sees it. A declined request is reported as pending.
         */
        FriendshipResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Requesterid
             * Format: uuid
             */
            requesterId: string;
            /**
             * Addresseeid
             * Format: uuid
             */
            addresseeId: string;
            state: components["schemas"]["FriendshipState"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            user: components["schemas"]["UserSummary"];
        };
        /**
         * FriendshipState
         * @enum {string}
         */
        FriendshipState: "pending" | "accepted" | "declined";
        /**
         * GroupUpdate
         * @description An absent field stays as it is. Null removes the photo or the rules.
         */
        GroupUpdate: {
            /** Name */
            name?: string | null;
            /** Photomediaid */
            photoMediaId?: string | null;
            /** Rules */
            rules?: string | null;
            /** Onlyadminssend */
            onlyAdminsSend?: boolean | null;
        };
        /** Health */
        Health: {
            /**
             * Status
             * @default ok
             * @constant
             */
            status: "ok";
        };
        /**
         * HistoryPage
         * @description Consecutive messages, newest first, without hidden ones. `nextCursor` leads to older ones.
         */
        HistoryPage: {
            /** Items */
            items: components["schemas"]["MessageResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
            /** Hasnewer */
            hasNewer: boolean;
            /**
             * Changesequence
             * @description The counter, read before the items
             */
            changeSequence: number;
            /** Cacheversion */
            cacheVersion: number;
        };
        /**
         * IdEvent
         * @description Names a row that changed. The app fetches it again.
         */
        IdEvent: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** InviteLink */
        InviteLink: {
            /**
             * Url
             * @description Null while the group has no link
             */
            url: string | null;
        };
        /** InvitePreview */
        InvitePreview: {
            /**
             * Conversationid
             * Format: uuid
             */
            conversationId: string;
            /** Name */
            name: string;
            /**
             * Photourl
             * @description Relative to the server's address; needs no token
             */
            photoUrl: string | null;
            /** Membercount */
            memberCount: number;
            /** Rules */
            rules: string | null;
            joinStatus: components["schemas"]["JoinStatus"];
        };
        /**
         * JoinStatus
         * @description Whether the caller can join through an invite link, or why not.
         * @enum {string}
         */
        JoinStatus: "available" | "alreadyMember" | "removed" | "full";
        /**
         * LinkPreview
         * @description A link. It has only its `url` if the page could not be read.
         */
        LinkPreview: {
            /** Url */
            url: string;
            /** Title */
            title: string | null;
            /** Description */
            description: string | null;
            image: components["schemas"]["Media"] | null;
        };
        /** LinkPreviewRequest */
        LinkPreviewRequest: {
            /** Url */
            url: string;
        };
        /** LoginRequest */
        LoginRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
            /** Devicename */
            deviceName?: string | null;
        };
        /** Media */
        Media: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["MediaKind"];
            state: components["schemas"]["MediaState"];
            /** Mime */
            mime: string;
            /** Bytes */
            bytes: number;
            /** Filename */
            fileName: string | null;
            /** Durationsec */
            durationSec: number | null;
            /** Width */
            width: number | null;
            /** Height */
            height: number | null;
            /** Placeholder */
            placeholder: string | null;
            /** Waveform */
            waveform: number[] | null;
        };
        /** MediaAvailability */
        MediaAvailability: {
            /** Unavailableids */
            unavailableIds: string[];
        };
        /** MediaAvailabilityRequest */
        MediaAvailabilityRequest: {
            /** Mediaids */
            mediaIds: string[];
        };
        /**
         * MediaKind
         * @enum {string}
         */
        MediaKind: "image" | "video" | "voice" | "file";
        /**
         * MediaState
         * @enum {string}
         */
        MediaState: "uploading" | "ready" | "failed";
        /** Member */
        Member: {
            user: components["schemas"]["UserSummary"];
            role: components["schemas"]["MemberRole"];
            membershipState: components["schemas"]["MembershipState"];
            /**
             * Isblocked
             * @description In either direction. It hides the read position
             */
            isBlocked: boolean;
            /**
             * Joinedat
             * Format: date-time
             */
            joinedAt: string;
            /** Joinedsequence */
            joinedSequence: number;
            /** Lastreadsequence */
            lastReadSequence: number;
            /** Lastreadat */
            lastReadAt: string | null;
            /**
             * Conversationid
             * Format: uuid
             */
            conversationId: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
        };
        /**
         * MemberRole
         * @enum {string}
         */
        MemberRole: "owner" | "admin" | "member";
        /** MemberUpdate */
        MemberUpdate: {
            /** @description `owner` transfers ownership and makes the caller an admin */
            role: components["schemas"]["MemberRole"];
        };
        /**
         * MembersEvent
         * @description For `ownershipTransferred`, `userIds` holds the new owner.
         */
        MembersEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "memberRemoved" | "membersAdded" | "ownershipTransferred";
            /** Userids */
            userIds: string[];
        };
        /**
         * MembershipState
         * @enum {string}
         */
        MembershipState: "active" | "left" | "removed";
        /** MessageAcknowledgement */
        MessageAcknowledgement: {
            message: components["schemas"]["MessageResponse"];
        };
        /** MessageEdit */
        MessageEdit: {
            /** Body */
            body: string;
            /**
             * Mentioneduserids
             * @description Absent: the mentions stay as they are
             */
            mentionedUserIds?: string[] | null;
        };
        /**
         * MessageKind
         * @enum {string}
         */
        MessageKind: "text" | "image" | "video" | "file" | "location" | "voice" | "sticker" | "system";
        /**
         * MessageResponse
         * @description A message as one user sees it. A tombstone (`deletedForAll`, `isHidden`) has no content.
         */
        MessageResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Conversationid
             * Format: uuid
             */
            conversationId: string;
            /**
             * Senderid
             * Format: uuid
             */
            senderId: string;
            /**
             * Sendername
             * @description The display name at the time of the response; null for an erased user
             */
            senderName: string | null;
            kind: components["schemas"]["MessageKind"];
            /**
             * Sequencenumber
             * @description Immutable; orders the conversation, with gaps
             */
            sequenceNumber: number;
            /**
             * Changesequence
             * @description Of two copies of a message, the higher one wins
             */
            changeSequence: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Body
             * @description The text, or an attachment's caption
             */
            body: string | null;
            /** Mediaid */
            mediaId: string | null;
            /** @description Also null once the sender is erased */
            media: components["schemas"]["Media"] | null;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /** Stickerid */
            stickerId: string | null;
            sticker: components["schemas"]["MessageSticker"] | null;
            /** Replytoid */
            replyToId: string | null;
            /** Storyid */
            storyId: string | null;
            /** Mentioneduserids */
            mentionedUserIds: string[];
            /** Systemevent */
            systemEvent: (components["schemas"]["SimpleEvent"] | components["schemas"]["MembersEvent"] | components["schemas"]["RoleChangedEvent"] | components["schemas"]["RenamedEvent"] | components["schemas"]["SendSettingChangedEvent"]) | null;
            /**
             * Isforwarded
             * @default false
             */
            isForwarded: boolean;
            /** Editedat */
            editedAt: string | null;
            /** Pinnedat */
            pinnedAt: string | null;
            /**
             * Reactions
             * @description One per user, oldest first, without blocked users
             */
            reactions: components["schemas"]["Reaction"][];
            /**
             * Deletedforall
             * @default false
             */
            deletedForAll: boolean;
            /**
             * Ishidden
             * @description The viewer deleted it for themselves
             * @default false
             */
            isHidden: boolean;
            /**
             * Iscollapsed
             * @description In a group: a block exists, in either direction, between sender and viewer
             * @default false
             */
            isCollapsed: boolean;
        };
        /** MessageSticker */
        MessageSticker: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Packid
             * Format: uuid
             */
            packId: string;
            /** Label */
            label: string;
            /** Imageurl */
            readonly imageUrl: string;
        };
        /**
         * MutePeriod
         * @enum {string}
         */
        MutePeriod: "off" | "eightHours" | "oneWeek" | "always";
        /** NotificationSettings */
        NotificationSettings: {
            /**
             * Dm
             * @description Direct and group messages, and friend requests
             */
            dm: boolean;
            /** Comments */
            comments: boolean;
            /**
             * Reactions
             * @description Likes and story reactions
             */
            reactions: boolean;
            /** Stories */
            stories: boolean;
        };
        /** NotificationSettingsUpdate */
        NotificationSettingsUpdate: {
            /** Dm */
            dm?: boolean | null;
            /** Comments */
            comments?: boolean | null;
            /** Reactions */
            reactions?: boolean | null;
            /** Stories */
            stories?: boolean | null;
        };
        /**
         * NotificationType
         * @enum {string}
         */
        NotificationType: "message" | "friendRequest" | "comment" | "like" | "storyReaction" | "story";
        /**
         * PackOwnership
         * @enum {string}
         */
        PackOwnership: "none" | "processing" | "owned";
        /** Page[ActivityResponse] */
        Page_ActivityResponse_: {
            /** Items */
            items: components["schemas"]["ActivityResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[BlockedUser] */
        Page_BlockedUser_: {
            /** Items */
            items: components["schemas"]["BlockedUser"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[CommentResponse] */
        Page_CommentResponse_: {
            /** Items */
            items: components["schemas"]["CommentResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[ConversationResponse] */
        Page_ConversationResponse_: {
            /** Items */
            items: components["schemas"]["ConversationResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[Device] */
        Page_Device_: {
            /** Items */
            items: components["schemas"]["Device"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[FriendshipResponse] */
        Page_FriendshipResponse_: {
            /** Items */
            items: components["schemas"]["FriendshipResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[Member] */
        Page_Member_: {
            /** Items */
            items: components["schemas"]["Member"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[MessageResponse] */
        Page_MessageResponse_: {
            /** Items */
            items: components["schemas"]["MessageResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[PostResponse] */
        Page_PostResponse_: {
            /** Items */
            items: components["schemas"]["PostResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[StickerPackResponse] */
        Page_StickerPackResponse_: {
            /** Items */
            items: components["schemas"]["StickerPackResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[StoryResponse] */
        Page_StoryResponse_: {
            /** Items */
            items: components["schemas"]["StoryResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[StoryViewResponse] */
        Page_StoryViewResponse_: {
            /** Items */
            items: components["schemas"]["StoryViewResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[UserSearchResult] */
        Page_UserSearchResult_: {
            /** Items */
            items: components["schemas"]["UserSearchResult"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[UserSummary] */
        Page_UserSummary_: {
            /** Items */
            items: components["schemas"]["UserSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /**
         * Participant
         * @description A current or former member, who has seen joinedSequence < n <= lastReadSequence.
         */
        Participant: {
            user: components["schemas"]["UserSummary"];
            role: components["schemas"]["MemberRole"];
            membershipState: components["schemas"]["MembershipState"];
            /**
             * Isblocked
             * @description In either direction. It hides the read position
             */
            isBlocked: boolean;
            /**
             * Joinedat
             * Format: date-time
             */
            joinedAt: string;
            /** Joinedsequence */
            joinedSequence: number;
            /** Lastreadsequence */
            lastReadSequence: number;
            /** Lastreadat */
            lastReadAt: string | null;
        };
        /**
         * PasswordChange
         * @description `currentPassword` is required if the account has a password.
         */
        PasswordChange: {
            /** Currentpassword */
            currentPassword?: string | null;
            /** Newpassword */
            newPassword: string;
        };
        /** PasswordReset */
        PasswordReset: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Code */
            code: string;
            /** Devicename */
            deviceName?: string | null;
            /** Password */
            password: string;
        };
        /** PostEvent */
        PostEvent: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Authorid
             * Format: uuid
             */
            authorId: string;
        };
        /** PostRequest */
        PostRequest: {
            /**
             * Id
             * Format: uuid
             * @description A repeated request with this id creates nothing.
             */
            id?: string;
            /**
             * Text
             * @default
             */
            text?: string;
            /** Mediaids */
            mediaIds?: string[];
            /** Linkurl */
            linkUrl?: string | null;
        };
        /**
         * PostResponse
         * @description A post as one viewer sees it. The counts omit users who are hidden from that viewer.
         */
        PostResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Authorid
             * Format: uuid
             */
            authorId: string;
            author: components["schemas"]["UserSummary"];
            /** Text */
            text: string;
            /** Mediaids */
            mediaIds: string[];
            /** Photos */
            photos: components["schemas"]["Media"][];
            /** Linkurl */
            linkUrl: string | null;
            linkPreview: components["schemas"]["LinkPreview"] | null;
            visibility: components["schemas"]["Visibility"];
            /** Likecount */
            likeCount: number;
            /** Commentcount */
            commentCount: number;
            /** Isliked */
            isLiked: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** Presence */
        Presence: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Online */
            online: boolean;
            /**
             * Lastseenat
             * @description Null if the recipient may not see it
             */
            lastSeenAt: string | null;
        };
        /**
         * PresenceList
         * @description The caller's friends who are online.
         */
        PresenceList: {
            /** Items */
            items: components["schemas"]["Presence"][];
        };
        /**
         * PresenceRequest
         * @description A connection counts as offline until it sends `online: true`.
         */
        PresenceRequest: {
            /** Online */
            online: boolean;
        };
        /** Privacy */
        Privacy: {
            profileVis: components["schemas"]["Visibility"];
            timelineVis: components["schemas"]["Visibility"];
            storiesVis: components["schemas"]["Visibility"];
        };
        /** PrivacyUpdate */
        PrivacyUpdate: {
            profileVis?: components["schemas"]["Visibility"] | null;
            timelineVis?: components["schemas"]["Visibility"] | null;
            storiesVis?: components["schemas"]["Visibility"] | null;
        };
        /**
         * ProfileUpdate
         * @description An omitted field stays as it is. A null media id removes that image.
         */
        ProfileUpdate: {
            /** Displayname */
            displayName?: string | null;
            /** Bio */
            bio?: string | null;
            /** Avatarmediaid */
            avatarMediaId?: string | null;
            /** Backgroundmediaid */
            backgroundMediaId?: string | null;
        };
        /** PurchaseResponse */
        PurchaseResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /**
             * Packid
             * Format: uuid
             */
            packId: string;
            state: components["schemas"]["PurchaseState"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * PurchaseState
         * @enum {string}
         */
        PurchaseState: "pending" | "verified" | "refunded";
        /**
         * PushCancellation
         * @description The push payload that removes a displayed notification.
         */
        PushCancellation: {
            /**
             * Cancelledid
             * Format: uuid
             */
            cancelledId: string;
            /**
             * Recipientid
             * Format: uuid
             */
            recipientId: string;
        };
        /**
         * PushNotification
         * @description The push payload that displays a notification.
         */
        PushNotification: {
            /**
             * Id
             * Format: uuid
             * @description For a message or a comment, its id
             */
            id: string;
            /**
             * Recipientid
             * Format: uuid
             */
            recipientId: string;
            type: components["schemas"]["NotificationType"];
            /**
             * Actorid
             * Format: uuid
             */
            actorId: string;
            /**
             * Targetid
             * Format: uuid
             * @description The conversation, post, story or friendship to open
             */
            targetId: string;
            /** Title */
            title: string;
            /** Text */
            text: string;
        };
        /**
         * PushPlatform
         * @enum {string}
         */
        PushPlatform: "ios" | "android";
        /** PushTokenRequest */
        PushTokenRequest: {
            platform: components["schemas"]["PushPlatform"];
            /** Token */
            token: string;
        };
        /** Reaction */
        Reaction: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Emoji */
            emoji: string;
        };
        /** ReactionRequest */
        ReactionRequest: {
            /** Emoji */
            emoji: string;
        };
        /** Reauthentication */
        Reauthentication: {
            /** Password */
            password?: string | null;
            /** Code */
            code?: string | null;
        };
        /**
         * Relation
         * @description The viewer's side of a friendship.
         */
        Relation: {
            state: components["schemas"]["RelationState"];
            /** Friendshipid */
            friendshipId: string | null;
        };
        /**
         * RelationState
         * @enum {string}
         */
        RelationState: "self" | "none" | "requestSent" | "requestReceived" | "friends";
        /** RenamedEvent */
        RenamedEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "renamed";
            /** Name */
            name: string;
        };
        /** ReportRequest */
        ReportRequest: {
            targetType: components["schemas"]["ReportTargetType"];
            /**
             * Targetid
             * Format: uuid
             */
            targetId: string;
            /** Reason */
            reason: string;
            /**
             * Details
             * @default
             */
            details?: string;
        };
        /**
         * ReportResponse
         * @description Omits the snapshot, which can hold a profile that is hidden from the reporter.
         */
        ReportResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Reporterid
             * Format: uuid
             */
            reporterId: string;
            targetType: components["schemas"]["ReportTargetType"];
            /**
             * Targetid
             * Format: uuid
             */
            targetId: string;
            /** Reason */
            reason: string;
            state: components["schemas"]["ReportState"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * ReportState
         * @enum {string}
         */
        ReportState: "open" | "actioned" | "dismissed";
        /**
         * ReportTargetType
         * @enum {string}
         */
        ReportTargetType: "user" | "group" | "message" | "post" | "comment" | "story";
        /** RoleChangedEvent */
        RoleChangedEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "roleChanged";
            /** Userids */
            userIds: string[];
            role: components["schemas"]["MemberRole"];
        };
        /**
         * SeenEvent
         * @description Sent to the reader's own devices and to the senders of the newly read messages.
         */
        SeenEvent: {
            /**
             * Conversationid
             * Format: uuid
             */
            conversationId: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /**
             * Messageid
             * Format: uuid
             */
            messageId: string;
            /** Sequencenumber */
            sequenceNumber: number;
            /**
             * Seenat
             * Format: date-time
             */
            seenAt: string;
        };
        /** SeenRequest */
        SeenRequest: {
            /**
             * Conversationid
             * Format: uuid
             */
            conversationId: string;
            /**
             * Messageid
             * Format: uuid
             */
            messageId: string;
        };
        /** SendMessageRequest */
        SendMessageRequest: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Conversationid
             * Format: uuid
             */
            conversationId: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "text" | "image" | "video" | "file" | "voice" | "location" | "sticker";
            /**
             * Body
             * @default null
             */
            body?: string | null;
            /**
             * Mediaid
             * @default null
             */
            mediaId?: string | null;
            /**
             * Lat
             * @default null
             */
            lat?: number | null;
            /**
             * Lng
             * @default null
             */
            lng?: number | null;
            /**
             * Stickerid
             * @default null
             */
            stickerId?: string | null;
            /**
             * Replytoid
             * @default null
             */
            replyToId?: string | null;
            /**
             * Storyid
             * @description A story of a direct chat's peer
             * @default null
             */
            storyId?: string | null;
            /**
             * Mentioneduserids
             * @default null
             */
            mentionedUserIds?: string[] | null;
        };
        /**
         * SendRestriction
         * @description Why a user cannot send. `userUnavailable`: the peer blocked them, or is not active.
         * @enum {string}
         */
        SendRestriction: "notMember" | "adminsOnly" | "blockedByYou" | "userUnavailable";
        /** SendSettingChangedEvent */
        SendSettingChangedEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "sendSettingChanged";
            /** Onlyadminssend */
            onlyAdminsSend: boolean;
        };
        /** ServerEvents */
        ServerEvents: {
            "activity:updated": components["schemas"]["IdEvent"];
            "conversation:updated": components["schemas"]["IdEvent"];
            "friendship:updated": components["schemas"]["IdEvent"];
            "message:deleted": components["schemas"]["MessageResponse"];
            "message:new": components["schemas"]["MessageResponse"];
            "message:seen": components["schemas"]["SeenEvent"];
            "message:updated": components["schemas"]["MessageResponse"];
            "post:deleted": components["schemas"]["IdEvent"];
            "post:new": components["schemas"]["PostEvent"];
            "post:updated": components["schemas"]["IdEvent"];
            presence: components["schemas"]["Presence"];
            "sticker-pack:updated": components["schemas"]["IdEvent"];
            "story:new": components["schemas"]["StoryEvent"];
            "story:deleted": components["schemas"]["StoryEvent"];
            "story:viewed": components["schemas"]["StoryEvent"];
            typing: components["schemas"]["TypingEvent"];
            "user:updated": components["schemas"]["IdEvent"];
        };
        /**
         * SharedMediaCategory
         * @enum {string}
         */
        SharedMediaCategory: "photosAndVideos" | "files" | "voiceNotes";
        /**
         * SignupRequest
         * @description Takes `email` and `password`, or a `signupToken` in their place.
         */
        SignupRequest: {
            /** Email */
            email?: string | null;
            /** Password */
            password?: string | null;
            /** Signuptoken */
            signupToken?: string | null;
            /** Handle */
            handle: string;
            /** Displayname */
            displayName: string;
            /** Devicename */
            deviceName?: string | null;
        };
        /** SignupTokenResponse */
        SignupTokenResponse: {
            /** Signuptoken */
            signupToken: string;
        };
        /**
         * SimpleEvent
         * @description An event that concerns no user but the sender.
         */
        SimpleEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "created" | "joinedByLink" | "left" | "photoChanged" | "rulesChanged";
        };
        /** StickerPackResponse */
        StickerPackResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
            /** Description */
            description: string;
            /** Premium */
            premium: boolean;
            /** Productid */
            productId: string | null;
            /** Pricelabel */
            priceLabel: string;
            /** Coverurl */
            coverUrl: string | null;
            /** Isfeatured */
            isFeatured: boolean;
            ownership: components["schemas"]["PackOwnership"];
            /** Stickers */
            stickers: components["schemas"]["MessageSticker"][];
        };
        /**
         * StoreName
         * @enum {string}
         */
        StoreName: "appStore" | "googlePlay";
        /**
         * StoryAudience
         * @enum {string}
         */
        StoryAudience: "everyone" | "friends";
        /** StoryEvent */
        StoryEvent: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Authorid
             * Format: uuid
             */
            authorId: string;
        };
        /** StoryRequest */
        StoryRequest: {
            /**
             * Mediaid
             * Format: uuid
             */
            mediaId: string;
            audience: components["schemas"]["StoryAudience"];
        };
        /** StoryResponse */
        StoryResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Authorid
             * Format: uuid
             */
            authorId: string;
            author: components["schemas"]["UserSummary"];
            /**
             * Mediaid
             * Format: uuid
             */
            mediaId: string;
            media: components["schemas"]["Media"];
            audience: components["schemas"]["StoryAudience"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            /** Isseen */
            isSeen: boolean;
            /** Ownreaction */
            ownReaction: string | null;
            /** Viewcount */
            viewCount: number | null;
        };
        /** StoryViewRequest */
        StoryViewRequest: {
            /** Reaction */
            reaction?: string | null;
        };
        /** StoryViewResponse */
        StoryViewResponse: {
            /**
             * Storyid
             * Format: uuid
             */
            storyId: string;
            /**
             * Viewerid
             * Format: uuid
             */
            viewerId: string;
            viewer: components["schemas"]["UserSummary"];
            /** Reaction */
            reaction: string | null;
            /**
             * Viewedat
             * Format: date-time
             */
            viewedAt: string;
        };
        /** SyncState */
        SyncState: {
            /** Items */
            items: components["schemas"]["ConversationSyncState"][];
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
        };
        /**
         * TypingEvent
         * @description The recipient clears the signal after TYPING_TIMEOUT_SECONDS without another one.
         */
        TypingEvent: {
            /**
             * Conversationid
             * Format: uuid
             */
            conversationId: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Displayname */
            displayName: string;
            /** Istyping */
            isTyping: boolean;
        };
        /** TypingRequest */
        TypingRequest: {
            /**
             * Conversationid
             * Format: uuid
             */
            conversationId: string;
            /**
             * Istyping
             * @description False clears the signal early
             * @default null
             */
            isTyping?: boolean | null;
        };
        /** UnreadActivityCount */
        UnreadActivityCount: {
            /**
             * Unreadcount
             * @description At most 100
             */
            unreadCount: number;
        };
        /** UploadRequest */
        UploadRequest: {
            kind: components["schemas"]["MediaKind"];
            /** Mime */
            mime: string;
            /** Bytes */
            bytes: number;
            /** Filename */
            fileName?: string | null;
        };
        /** UploadTarget */
        UploadTarget: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Uploadurl */
            uploadUrl: string;
        };
        /** UserProfile */
        UserProfile: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Handle */
            handle: string;
            /** Displayname */
            displayName: string;
            /** Avatarmediaid */
            avatarMediaId: string | null;
            /**
             * Isdeleted
             * @default false
             */
            isDeleted: boolean;
            /** Bio */
            bio: string;
            /** Backgroundmediaid */
            backgroundMediaId: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            relation: components["schemas"]["Relation"];
            /** Avatarurl */
            readonly avatarUrl: string | null;
            /** Backgroundurl */
            readonly backgroundUrl: string | null;
        };
        /** UserSearchResult */
        UserSearchResult: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Handle */
            handle: string | null;
            /** Displayname */
            displayName: string;
            /** Avatarmediaid */
            avatarMediaId: string | null;
            /**
             * Isdeleted
             * @default false
             */
            isDeleted: boolean;
            relation: components["schemas"]["Relation"];
            /** Avatarurl */
            readonly avatarUrl: string | null;
        };
        /**
         * UserStatus
         * @enum {string}
         */
        UserStatus: "active" | "suspended" | "pendingDeletion";
        /**
         * UserSummary
         * @description A user as one viewer may see them. A hidden profile has no avatar.
         */
        UserSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Handle */
            handle: string | null;
            /** Displayname */
            displayName: string;
            /** Avatarmediaid */
            avatarMediaId: string | null;
            /**
             * Isdeleted
             * @default false
             */
            isDeleted: boolean;
            /** Avatarurl */
            readonly avatarUrl: string | null;
        };
        /** VerificationRequest */
        VerificationRequest: {
            store: components["schemas"]["StoreName"];
            /** Productid */
            productId: string;
            /**
             * Receipt
             * @description The App Store's signed transaction, or Google Play's purchase token
             */
            receipt: string;
        };
        /**
         * Visibility
         * @enum {string}
         */
        Visibility: "everyone" | "friends" | "onlyMe";
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    get_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_privacy: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Privacy"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_privacy: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PrivacyUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Privacy"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Reauthentication"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_activities: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ActivityResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    count_unread_activities: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnreadActivityCount"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_activities_read: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                activity_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnreadActivityCount"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_up: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignupRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    log_in: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verify_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeVerification"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthResponse"] | components["schemas"]["SignupTokenResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reset_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordReset"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    refresh_token: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    log_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_blocked_users: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_BlockedUser_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    block_user: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unblock_user: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_comments: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                post_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_CommentResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_comment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                post_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CommentRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CommentResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_comment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                comment_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_content_availability: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ContentAvailabilityRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ContentAvailability"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_conversations: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ConversationResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_conversation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ConversationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationDetail"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_sync_state: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncState"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_conversation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationDetail"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_group: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GroupUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationDetail"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_chat_settings: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChatSettingsUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationDetail"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    confirm_email: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailConfirmation"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordChange"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_devices: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Device_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out_other_devices: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out_device: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                device_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_friendships: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                filter?: components["schemas"]["FriendshipFilter"] | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_FriendshipResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_friendship: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FriendRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FriendshipResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    accept_request: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                friendship_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FriendshipResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    decline_request: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                friendship_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_friendship: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                friendship_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_members: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Member_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    add_members: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AddMembersRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationDetail"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                conversation_id: string;
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_member_role: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                conversation_id: string;
                user_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MemberUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationDetail"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_readiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_invite_link: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InviteLink"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    replace_invite_link: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InviteLink"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    revoke_invite_link: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InviteLink"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_invite_preview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitePreview"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    download_invite_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            /** @description The requested Range */
            206: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    join_group: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationDetail"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_link_preview: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LinkPreviewRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LinkPreview"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_upload: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UploadRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadTarget"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_media_availability: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MediaAvailabilityRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MediaAvailability"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    download_media_content: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                media_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            /** @description The requested Range */
            206: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upload_media_content: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                media_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Media"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_media: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                media_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Media"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    download_media_thumbnail: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                media_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            /** @description The requested Range */
            206: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_history: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                beforeSequence?: number | null;
                afterSequence?: number | null;
                aroundMessageId?: string | null;
            };
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HistoryPage"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_changes: {
        parameters: {
            query?: {
                afterChangeSequence?: number;
                /** @description Replaces afterChangeSequence */
                cursor?: number | null;
                limit?: number;
            };
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChangesPage"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_shared_media: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                category?: components["schemas"]["SharedMediaCategory"];
            };
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_MessageResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_pinned_messages: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_MessageResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    search_messages: {
        parameters: {
            query: {
                cursor?: string | null;
                limit?: number;
                query: string;
                conversationId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_MessageResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_message: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                message_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_message: {
        parameters: {
            query: {
                scope: components["schemas"]["DeletionScope"];
            };
            header?: never;
            path: {
                message_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    edit_message: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                message_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MessageEdit"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_reaction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                message_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReactionRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_reaction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                message_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    pin_message: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                message_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unpin_message: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                message_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_notification_preferences: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationSettings"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_notification_preferences: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NotificationSettingsUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationSettings"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    register_push_token: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                endpoint_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushTokenRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_push_token: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                endpoint_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_feed: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_PostResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_timeline: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_PostResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PostRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PostResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                post_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PostResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                post_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    like_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                post_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PostResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unlike_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                post_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PostResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_likers: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                post_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_UserSummary_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_online_friends: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PresenceList"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verify_purchase: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerificationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PurchaseResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    receive_app_store_notification: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AppStoreNotification"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_report: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_sticker_packs: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_StickerPackResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_sticker_pack: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                pack_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StickerPackResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    add_sticker_pack: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                pack_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StickerPackResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_sticker_pack: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                pack_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StickerPackResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_sticker_image: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sticker_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/png": unknown;
                    "image/webp": unknown;
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_stories: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_StoryResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_story: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StoryRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StoryResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_user_stories: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_StoryResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_story: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                story_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StoryResponse"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_story: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                story_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_story_view: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                story_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["StoryViewRequest"] | null;
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_story_views: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                story_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_StoryViewResponse_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    search_users: {
        parameters: {
            query: {
                cursor?: string | null;
                limit?: number;
                handle: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_UserSearchResult_"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_profile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserProfile"];
                };
            };
            /** @description The request is refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
