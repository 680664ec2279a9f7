// Generated from api/openapi.yaml by `npm run generate`. Do not edit.

export interface paths {
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getProfile"];
        put?: never;
        post?: never;
        /** @description Delete the profile with its surveys, photos, passkeys and sessions. */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        patch: operations["updateProfile"];
        trace?: never;
    };
    "/account/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["exportSurveys"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/passkeys": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPasskeys"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/passkeys/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deletePasskey"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/email/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Send a sign-in code. Known and unknown addresses get the same response. */
        post: operations["sendEmailCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/email/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Exchange a code for a session. The first sign-in creates the profile. */
        post: operations["verifyEmailCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkey/options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Start a ceremony. Registration needs a bearer token; authentication ignores it. */
        post: operations["createPasskeyOptions"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkey/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Finish a ceremony. Registration returns a Passkey, and authentication a SignIn. */
        post: operations["verifyPasskey"];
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
        /** @description Rotate the refresh token. Until its successor is used, a replay returns the same one. */
        post: operations["refreshSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Revoke the session's refresh and access tokens. */
        post: operations["revokeSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Report which services are reachable. Uploads work without Redis, so it stays 200. */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/impact": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Return the caller's totals and the global totals, over submitted surveys. */
        get: operations["getImpact"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/surveys": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description List the caller's submitted and deleted surveys since cursor, 100 to a page. */
        get: operations["listSurveyChanges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/surveys/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description Create or replace a survey. An older revision changes nothing; a deleted id gives 410. */
        put: operations["putSurvey"];
        post?: never;
        /** @description Delete a survey and its photos. Answers 204 for any id. */
        delete: operations["deleteSurvey"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/surveys/{id}/photos/{photoId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Download one of the caller's photos, or its thumbnail. */
        get: operations["downloadPhoto"];
        put?: never;
        /** @description Upload a photo that the survey lists in photoIds. A resend returns the same remoteId. */
        post: operations["uploadPhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/taxa": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Search common and scientific names. An empty q gives the short list for offline use. */
        get: operations["searchTaxa"];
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
        AssertionRequest: {
            clientDataJSON: string;
            authenticatorData: string;
            signature: string;
        };
        AttestationRequest: {
            clientDataJSON: string;
            attestationObject: string;
        };
        AuthenticationCeremony: {
            /** @constant */
            ceremony: "authentication";
            options: components["schemas"]["AuthenticationOptions"];
        };
        AuthenticationCredentialRequest: {
            id: string;
            rawId: string;
            /** @constant */
            type: "public-key";
            response: components["schemas"]["AssertionRequest"];
        };
        AuthenticationOptions: {
            rpId: string;
            challenge: string;
            timeout: number;
            /** @constant */
            userVerification: "required";
        };
        AuthenticatorSelection: {
            /** @constant */
            residentKey: "required";
            requireResidentKey: boolean;
            /** @constant */
            userVerification: "required";
        };
        /** @enum {string} */
        Ceremony: "registration" | "authentication";
        /** @enum {string} */
        CountryCode: "AD" | "AE" | "AF" | "AG" | "AI" | "AL" | "AM" | "AO" | "AQ" | "AR" | "AS" | "AT" | "AU" | "AW" | "AX" | "AZ" | "BA" | "BB" | "BD" | "BE" | "BF" | "BG" | "BH" | "BI" | "BJ" | "BL" | "BM" | "BN" | "BO" | "BQ" | "BR" | "BS" | "BT" | "BV" | "BW" | "BY" | "BZ" | "CA" | "CC" | "CD" | "CF" | "CG" | "CH" | "CI" | "CK" | "CL" | "CM" | "CN" | "CO" | "CR" | "CU" | "CV" | "CW" | "CX" | "CY" | "CZ" | "DE" | "DJ" | "DK" | "DM" | "DO" | "DZ" | "EC" | "EE" | "EG" | "EH" | "ER" | "ES" | "ET" | "FI" | "FJ" | "FK" | "FM" | "FO" | "FR" | "GA" | "GB" | "GD" | "GE" | "GF" | "GG" | "GH" | "GI" | "GL" | "GM" | "GN" | "GP" | "GQ" | "GR" | "GS" | "GT" | "GU" | "GW" | "GY" | "HK" | "HM" | "HN" | "HR" | "HT" | "HU" | "ID" | "IE" | "IL" | "IM" | "IN" | "IO" | "IQ" | "IR" | "IS" | "IT" | "JE" | "JM" | "JO" | "JP" | "KE" | "KG" | "KH" | "KI" | "KM" | "KN" | "KP" | "KR" | "KW" | "KY" | "KZ" | "LA" | "LB" | "LC" | "LI" | "LK" | "LR" | "LS" | "LT" | "LU" | "LV" | "LY" | "MA" | "MC" | "MD" | "ME" | "MF" | "MG" | "MH" | "MK" | "ML" | "MM" | "MN" | "MO" | "MP" | "MQ" | "MR" | "MS" | "MT" | "MU" | "MV" | "MW" | "MX" | "MY" | "MZ" | "NA" | "NC" | "NE" | "NF" | "NG" | "NI" | "NL" | "NO" | "NP" | "NR" | "NU" | "NZ" | "OM" | "PA" | "PE" | "PF" | "PG" | "PH" | "PK" | "PL" | "PM" | "PN" | "PR" | "PS" | "PT" | "PW" | "PY" | "QA" | "RE" | "RO" | "RS" | "RU" | "RW" | "SA" | "SB" | "SC" | "SD" | "SE" | "SG" | "SH" | "SI" | "SJ" | "SK" | "SL" | "SM" | "SN" | "SO" | "SR" | "SS" | "ST" | "SV" | "SX" | "SY" | "SZ" | "TC" | "TD" | "TF" | "TG" | "TH" | "TJ" | "TK" | "TL" | "TM" | "TN" | "TO" | "TR" | "TT" | "TV" | "TW" | "TZ" | "UA" | "UG" | "UM" | "US" | "UY" | "UZ" | "VA" | "VC" | "VE" | "VG" | "VI" | "VN" | "VU" | "WF" | "WS" | "YE" | "YT" | "ZA" | "ZM" | "ZW";
        DebrisCount: {
            itemTypeId: components["schemas"]["ItemTypeId"];
            count: number;
            /** @description Required for other_item, and null for every other item type. */
            otherLabel: string | null;
        };
        DebrisCountRequest: {
            itemTypeId: components["schemas"]["ItemTypeId"];
            count: number;
            /** @description Required for other_item, and null for every other item type. */
            otherLabel: string | null;
        };
        EmailStartRequest: {
            /** Format: email */
            email: string;
        };
        EmailVerifyRequest: {
            /** Format: email */
            email: string;
            /** @description 6 digits; whitespace is ignored. */
            code: string;
        };
        /** @enum {string} */
        Environment: "reef" | "sand" | "rock" | "seagrass" | "wreck" | "other";
        ErrorDetail: {
            /** @description A stable identifier that clients can translate. */
            code: string;
            detail: string;
            /** @description The invalid field's path, such as debrisCounts.1.count. */
            attr: string | null;
        };
        ErrorResponse: {
            type: components["schemas"]["ErrorType"];
            errors: components["schemas"]["ErrorDetail"][];
        };
        /** @enum {string} */
        ErrorType: "validation_error" | "client_error" | "server_error";
        /** @enum {string} */
        GeometryType: "polygon" | "transect" | "manual";
        GlobalTotals: {
            surveys: number;
            items: number;
            /** Format: double */
            kg: number;
        };
        Health: {
            database: boolean;
            redis: boolean;
        };
        Impact: {
            userTotals: components["schemas"]["UserTotals"];
            /** @description The caller's item count for each Material. */
            readonly byMaterial: {
                plastic: number;
                metal: number;
                glass: number;
                rubber: number;
                cloth: number;
                paper: number;
                wood: number;
                fishing_gear: number;
                other: number;
            };
            globalTotals: components["schemas"]["GlobalTotals"];
        };
        /** @enum {string} */
        ItemTypeId: "plastic_fragment" | "plastic_fragment_large" | "plastic_bag" | "plastic_bag_small" | "plastic_sack" | "mesh_bag" | "plastic_bottle_small" | "plastic_bottle_large" | "cleaner_bottle" | "engine_oil_bottle" | "toiletry_container" | "plastic_drum" | "bucket" | "plastic_crate" | "plastic_cap" | "food_wrapper" | "plastic_food_container" | "foam_food_container" | "plastic_cup" | "plastic_cutlery" | "plastic_plate" | "straw" | "six_pack_ring" | "cigarette_butt" | "lighter" | "tobacco_packaging" | "foam_fragment" | "foam_packaging" | "plastic_sheet" | "strapping_band" | "cable_tie" | "tape" | "plastic_pipe" | "fibreglass" | "plastic_furniture" | "flip_flop" | "plastic_toy" | "sunglasses" | "cotton_bud" | "disposable_glove" | "drink_can" | "food_can" | "aerosol_can" | "metal_cap" | "foil" | "metal_tableware" | "metal_drum" | "gas_cylinder" | "battery_small" | "battery_vehicle" | "vehicle_part" | "appliance" | "wire" | "metal_pipe" | "anchor" | "dive_weight" | "metal_fragment" | "metal_object_large" | "glass_bottle" | "glass_jar" | "glass_tableware" | "light_bulb" | "glass_fragment" | "tyre" | "inner_tube" | "balloon" | "rubber_band" | "condom" | "rubber_fragment" | "clothing" | "towel" | "cloth_bag" | "carpet" | "natural_rope" | "cloth_fragment" | "cardboard" | "paper_bag" | "newspaper" | "paper_fragment" | "timber" | "pallet" | "wood_fragment" | "fishing_line" | "hook_sinker" | "plastic_lure" | "fishing_rod" | "net_small" | "net_large" | "synthetic_rope" | "synthetic_cord" | "trap_plastic" | "trap_metal" | "trap_wood" | "buoy" | "bait_packaging" | "dive_gear" | "shoe" | "ball" | "electronics" | "brick" | "nappy" | "sanitary_item" | "face_mask" | "syringe" | "other_item";
        /** @description The client's first message on the WebSocket at /ws. */
        LiveAuthentication: {
            accessToken: string;
        };
        /** @description A server message on the WebSocket at /ws. */
        LiveEvent: {
            /** @constant */
            type: "ready";
        } | {
            /** @constant */
            type: "surveysChanged";
        } | {
            /** @constant */
            type: "totalsChanged";
            globalTotals: components["schemas"]["GlobalTotals"];
        };
        /** @enum {string} */
        Material: "plastic" | "metal" | "glass" | "rubber" | "cloth" | "paper" | "wood" | "fishing_gear" | "other";
        Null: null;
        Passkey: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            lastUsedAt: string | null;
        };
        PasskeyAlgorithm: {
            /** @constant */
            type: "public-key";
            alg: number;
        };
        PasskeyAuthenticationRequest: {
            /** @constant */
            ceremony: "authentication";
            credential: components["schemas"]["AuthenticationCredentialRequest"];
        };
        PasskeyCeremonyRequest: {
            ceremony: components["schemas"]["Ceremony"];
        };
        PasskeyDescriptor: {
            /** @constant */
            type: "public-key";
            id: string;
        };
        PasskeyOptions: components["schemas"]["RegistrationCeremony"] | components["schemas"]["AuthenticationCeremony"];
        PasskeyRegistrationRequest: {
            /** @constant */
            ceremony: "registration";
            credential: components["schemas"]["RegistrationCredentialRequest"];
        };
        PasskeyRelyingParty: {
            id: string;
            name: string;
        };
        PasskeyUser: {
            id: string;
            name: string;
            displayName: string;
        };
        PasskeyVerifyRequest: components["schemas"]["PasskeyRegistrationRequest"] | components["schemas"]["PasskeyAuthenticationRequest"];
        PasskeyVerifyResult: components["schemas"]["Passkey"] | components["schemas"]["SignIn"];
        PatchedProfileUpdateRequest: {
            displayName?: string;
            units?: components["schemas"]["Units"];
        };
        PhotoUpload: {
            /** Format: uuid */
            remoteId: string;
        };
        Position: {
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
        };
        PositionRequest: {
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
        };
        Profile: {
            /** Format: uuid */
            id: string;
            email: string;
            displayName: string;
            units: components["schemas"]["Units"];
            /** Format: date-time */
            createdAt: string;
        };
        RefreshTokenRequest: {
            refreshToken: string;
        };
        RegistrationCeremony: {
            /** @constant */
            ceremony: "registration";
            options: components["schemas"]["RegistrationOptions"];
        };
        RegistrationCredentialRequest: {
            id: string;
            rawId: string;
            /** @constant */
            type: "public-key";
            response: components["schemas"]["AttestationRequest"];
        };
        RegistrationOptions: {
            rp: components["schemas"]["PasskeyRelyingParty"];
            user: components["schemas"]["PasskeyUser"];
            challenge: string;
            pubKeyCredParams: components["schemas"]["PasskeyAlgorithm"][];
            timeout: number;
            excludeCredentials: components["schemas"]["PasskeyDescriptor"][];
            authenticatorSelection: components["schemas"]["AuthenticatorSelection"];
            /** @constant */
            attestation: "none";
        };
        SignIn: {
            accessToken: string;
            refreshToken: string;
            profile: components["schemas"]["Profile"];
        };
        Survey: {
            /** Format: uuid */
            readonly id: string;
            /** Format: uuid */
            readonly ownerId: string;
            revision: number;
            /**
             * Format: uuid
             * @description Shared by repeat surveys of one site.
             */
            siteId: string;
            siteName: string;
            country: components["schemas"]["CountryCode"];
            environment: components["schemas"]["Environment"];
            geometryType: components["schemas"]["GeometryType"];
            position: components["schemas"]["Position"];
            polygon: components["schemas"]["Position"][];
            /** Format: double */
            transectLengthM: number | null;
            /** Format: double */
            transectWidthM: number | null;
            /**
             * Format: double
             * @description Recomputed for a polygon or transect, and rounded to whole square metres.
             */
            areaM2: number;
            /** Format: date */
            date: string;
            startTime: string;
            durationMin: number;
            /** Format: double */
            minDepthM: number;
            /** Format: double */
            maxDepthM: number;
            participants: number;
            note: string;
            debrisFree: boolean;
            /** Format: double */
            totalWeightKg: number | null;
            weightEstimated: boolean;
            debrisCounts: components["schemas"]["DebrisCount"][];
            wildlifeRecords: components["schemas"]["WildlifeRecord"][];
            photoIds: string[];
            readonly missingPhotoIds: string[];
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /**
             * Format: date-time
             * @description Null until the server first has every photo.
             */
            readonly submittedAt: string | null;
        };
        SurveyChanges: {
            surveys: components["schemas"]["Survey"][];
            deletedIds: string[];
            nextCursor: number;
            hasMore: boolean;
            profile: components["schemas"]["Profile"];
        };
        SurveyRequest: {
            revision: number;
            /**
             * Format: uuid
             * @description Shared by repeat surveys of one site.
             */
            siteId: string;
            siteName: string;
            country: components["schemas"]["CountryCode"];
            environment: components["schemas"]["Environment"];
            geometryType: components["schemas"]["GeometryType"];
            position: components["schemas"]["PositionRequest"];
            polygon: components["schemas"]["PositionRequest"][];
            /** Format: double */
            transectLengthM: number | null;
            /** Format: double */
            transectWidthM: number | null;
            /**
             * Format: double
             * @description Recomputed for a polygon or transect, and rounded to whole square metres.
             */
            areaM2: number;
            /** Format: date */
            date: string;
            startTime: string;
            durationMin: number;
            /** Format: double */
            minDepthM: number;
            /** Format: double */
            maxDepthM: number;
            participants: number;
            note: string;
            debrisFree: boolean;
            /** Format: double */
            totalWeightKg: number | null;
            weightEstimated: boolean;
            debrisCounts: components["schemas"]["DebrisCountRequest"][];
            wildlifeRecords: components["schemas"]["WildlifeRecordRequest"][];
            photoIds: string[];
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
        };
        Taxon: {
            /** @description The NCBI Taxonomy id. */
            id: number;
            commonName: string;
            scientificName: string;
            taxonGroup: components["schemas"]["TaxonGroup"];
        };
        /** @enum {string} */
        TaxonGroup: "sea_turtle" | "marine_mammal" | "seabird" | "shark_ray" | "bony_fish" | "crustacean" | "mollusc" | "echinoderm" | "coral" | "sponge" | "other";
        TokenPair: {
            accessToken: string;
            refreshToken: string;
        };
        /** @enum {string} */
        Units: "metric" | "imperial";
        UserTotals: {
            surveys: number;
            items: number;
            /** Format: double */
            kg: number;
            areaM2: number;
            debrisFree: number;
            /** @description The number of wildlife records. */
            wildlife: number;
        };
        /** @enum {string} */
        WildlifeOutcome: "unharmed" | "injured";
        WildlifeRecord: {
            /** Format: uuid */
            id: string;
            taxonId: number | null;
            speciesName: string;
            status: components["schemas"]["WildlifeStatus"];
            outcome: components["schemas"]["WildlifeOutcome"] | components["schemas"]["Null"];
            count: number;
            entanglingItemTypeId: components["schemas"]["ItemTypeId"] | components["schemas"]["Null"];
        };
        WildlifeRecordRequest: {
            /** Format: uuid */
            id: string;
            taxonId: number | null;
            speciesName: string;
            status: components["schemas"]["WildlifeStatus"];
            outcome: components["schemas"]["WildlifeOutcome"] | components["schemas"]["Null"];
            count: number;
            entanglingItemTypeId: components["schemas"]["ItemTypeId"] | components["schemas"]["Null"];
        };
        /** @enum {string} */
        WildlifeStatus: "entangled" | "dead";
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PatchedProfileUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    exportSurveys: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/zip": Blob;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listPasskeys: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Passkey"][];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deletePasskey: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sendEmailCode: {
        parameters: {
            query?: never;
            header?: {
                /** @description The message's language: en (the default), es, fr or id. */
                "Accept-Language"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailStartRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verifyEmailCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailVerifyRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignIn"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createPasskeyOptions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasskeyCeremonyRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PasskeyOptions"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verifyPasskey: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasskeyVerifyRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PasskeyVerifyResult"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    refreshSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    revokeSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getImpact: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Impact"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listSurveyChanges: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous response. */
                cursor?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SurveyChanges"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    putSurvey: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SurveyRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Survey"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteSurvey: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    downloadPhoto: {
        parameters: {
            query?: {
                size?: "full" | "thumbnail";
            };
            header?: never;
            path: {
                id: string;
                photoId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": Blob;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    uploadPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                photoId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "image/jpeg": Blob;
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PhotoUpload"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    searchTaxa: {
        parameters: {
            query?: {
                q?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Taxon"][];
                };
            };
            /** @description Error */
            default: {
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
type FlattenedDeepRequired<T> = {
    [K in keyof T]-?: FlattenedDeepRequired<T[K] extends unknown[] | undefined | null ? Extract<T[K], unknown[]>[number] : T[K]>;
};
type ReadonlyArray<T> = [
    Exclude<T, undefined>
] extends [
    unknown[]
] ? Readonly<Exclude<T, undefined>> : Readonly<Exclude<T, undefined>[]>;
export const pathsSurveysIdPhotosPhotoIdGetParametersQuerySizeValues: ReadonlyArray<FlattenedDeepRequired<paths>["/surveys/{id}/photos/{photoId}"]["get"]["parameters"]["query"]["size"]> = ["full", "thumbnail"];
export const ceremonyValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Ceremony"]> = ["registration", "authentication"];
export const countryCodeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["CountryCode"]> = ["AD", "AE", "AF", "AG", "AI", "AL", "AM", "AO", "AQ", "AR", "AS", "AT", "AU", "AW", "AX", "AZ", "BA", "BB", "BD", "BE", "BF", "BG", "BH", "BI", "BJ", "BL", "BM", "BN", "BO", "BQ", "BR", "BS", "BT", "BV", "BW", "BY", "BZ", "CA", "CC", "CD", "CF", "CG", "CH", "CI", "CK", "CL", "CM", "CN", "CO", "CR", "CU", "CV", "CW", "CX", "CY", "CZ", "DE", "DJ", "DK", "DM", "DO", "DZ", "EC", "EE", "EG", "EH", "ER", "ES", "ET", "FI", "FJ", "FK", "FM", "FO", "FR", "GA", "GB", "GD", "GE", "GF", "GG", "GH", "GI", "GL", "GM", "GN", "GP", "GQ", "GR", "GS", "GT", "GU", "GW", "GY", "HK", "HM", "HN", "HR", "HT", "HU", "ID", "IE", "IL", "IM", "IN", "IO", "IQ", "IR", "IS", "IT", "JE", "JM", "JO", "JP", "KE", "KG", "KH", "KI", "KM", "KN", "KP", "KR", "KW", "KY", "KZ", "LA", "LB", "LC", "LI", "LK", "LR", "LS", "LT", "LU", "LV", "LY", "MA", "MC", "MD", "ME", "MF", "MG", "MH", "MK", "ML", "MM", "MN", "MO", "MP", "MQ", "MR", "MS", "MT", "MU", "MV", "MW", "MX", "MY", "MZ", "NA", "NC", "NE", "NF", "NG", "NI", "NL", "NO", "NP", "NR", "NU", "NZ", "OM", "PA", "PE", "PF", "PG", "PH", "PK", "PL", "PM", "PN", "PR", "PS", "PT", "PW", "PY", "QA", "RE", "RO", "RS", "RU", "RW", "SA", "SB", "SC", "SD", "SE", "SG", "SH", "SI", "SJ", "SK", "SL", "SM", "SN", "SO", "SR", "SS", "ST", "SV", "SX", "SY", "SZ", "TC", "TD", "TF", "TG", "TH", "TJ", "TK", "TL", "TM", "TN", "TO", "TR", "TT", "TV", "TW", "TZ", "UA", "UG", "UM", "US", "UY", "UZ", "VA", "VC", "VE", "VG", "VI", "VN", "VU", "WF", "WS", "YE", "YT", "ZA", "ZM", "ZW"];
export const environmentValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Environment"]> = ["reef", "sand", "rock", "seagrass", "wreck", "other"];
export const errorTypeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ErrorType"]> = ["validation_error", "client_error", "server_error"];
export const geometryTypeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["GeometryType"]> = ["polygon", "transect", "manual"];
export const itemTypeIdValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ItemTypeId"]> = ["plastic_fragment", "plastic_fragment_large", "plastic_bag", "plastic_bag_small", "plastic_sack", "mesh_bag", "plastic_bottle_small", "plastic_bottle_large", "cleaner_bottle", "engine_oil_bottle", "toiletry_container", "plastic_drum", "bucket", "plastic_crate", "plastic_cap", "food_wrapper", "plastic_food_container", "foam_food_container", "plastic_cup", "plastic_cutlery", "plastic_plate", "straw", "six_pack_ring", "cigarette_butt", "lighter", "tobacco_packaging", "foam_fragment", "foam_packaging", "plastic_sheet", "strapping_band", "cable_tie", "tape", "plastic_pipe", "fibreglass", "plastic_furniture", "flip_flop", "plastic_toy", "sunglasses", "cotton_bud", "disposable_glove", "drink_can", "food_can", "aerosol_can", "metal_cap", "foil", "metal_tableware", "metal_drum", "gas_cylinder", "battery_small", "battery_vehicle", "vehicle_part", "appliance", "wire", "metal_pipe", "anchor", "dive_weight", "metal_fragment", "metal_object_large", "glass_bottle", "glass_jar", "glass_tableware", "light_bulb", "glass_fragment", "tyre", "inner_tube", "balloon", "rubber_band", "condom", "rubber_fragment", "clothing", "towel", "cloth_bag", "carpet", "natural_rope", "cloth_fragment", "cardboard", "paper_bag", "newspaper", "paper_fragment", "timber", "pallet", "wood_fragment", "fishing_line", "hook_sinker", "plastic_lure", "fishing_rod", "net_small", "net_large", "synthetic_rope", "synthetic_cord", "trap_plastic", "trap_metal", "trap_wood", "buoy", "bait_packaging", "dive_gear", "shoe", "ball", "electronics", "brick", "nappy", "sanitary_item", "face_mask", "syringe", "other_item"];
export const materialValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Material"]> = ["plastic", "metal", "glass", "rubber", "cloth", "paper", "wood", "fishing_gear", "other"];
export const taxonGroupValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["TaxonGroup"]> = ["sea_turtle", "marine_mammal", "seabird", "shark_ray", "bony_fish", "crustacean", "mollusc", "echinoderm", "coral", "sponge", "other"];
export const unitsValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Units"]> = ["metric", "imperial"];
export const wildlifeOutcomeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["WildlifeOutcome"]> = ["unharmed", "injured"];
export const wildlifeStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["WildlifeStatus"]> = ["entangled", "dead"];
