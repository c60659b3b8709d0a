openapi: 3.0.3
info:
  title: Dogear API
  version: 1.0.0
  description: |
    JSON bodies are limited to 64 KB. Lengths count Unicode code points. Lists use keyset cursors:
    pass a reply's `nextCursor` as `cursor`, with the same filters, until it is null.

    `GET /ws` opens a WebSocket with the subprotocol list `bearer, <session token>`. Its frames are
    `ClientEvent` and `ServerEvent`, at most 16 KB each. The server closes it with 4401 when the
    session ends and with 4403 when the account is suspended. After any other close, reconnect.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Liveness
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HealthStatus' }
        default: { $ref: '#/components/responses/Error' }

  /readyz:
    get:
      operationId: getReadiness
      summary: Readiness; 503 while PostgreSQL is unreachable
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HealthStatus' }
        default: { $ref: '#/components/responses/Error' }

  /config:
    get:
      operationId: getCampusConfig
      summary: Campus settings
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CampusConfig' }
        default: { $ref: '#/components/responses/Error' }

  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account and send its activation mail
      description: >-
        The reply is the same for a known and an unknown address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '202':
          description: Accepted
        default: { $ref: '#/components/responses/Error' }

  /auth/activate:
    post:
      operationId: activateAccount
      summary: Activate an account
      description: >-
        Fails with `token_invalid`, `token_expired` or `token_used`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TokenRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EmailAddress' }
        default: { $ref: '#/components/responses/Error' }

  /auth/login:
    post:
      operationId: signIn
      summary: Create a session
      description: >-
        Fails with 401 `invalid_credentials`, 403 `account_not_activated` or 403
        `account_suspended`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/resend:
    post:
      operationId: resendLink
      summary: Send a new link
      description: >-
        The reply is the same for a known and an unknown address. A second mail within 60 seconds
        fails with `rate`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ResendRequest' }
      responses:
        '202':
          description: Accepted
        default: { $ref: '#/components/responses/Error' }

  /auth/reset:
    post:
      operationId: requestPasswordReset
      summary: Send a password reset mail
      description: >-
        The reply is the same for a known and an unknown address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailAddress' }
      responses:
        '202':
          description: Accepted
        default: { $ref: '#/components/responses/Error' }

  /auth/reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a new password
      description: >-
        Ends every session of the account, and activates it if it is not activated.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EmailAddress' }
        default: { $ref: '#/components/responses/Error' }

  /auth/logout:
    post:
      operationId: signOut
      summary: End the current session
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getMe
      summary: The signed-in user
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMe
      summary: Change profile fields
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMe
      summary: Delete the account
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

  /me/devices:
    post:
      operationId: registerDevice
      summary: Bind a push device token to the current session
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

  /me/inbox:
    get:
      operationId: getInbox
      summary: Unread total and next meetup
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Inbox' }
        default: { $ref: '#/components/responses/Error' }

  /me/listings:
    get:
      operationId: listMyListings
      summary: The user's own listings
      description: >-
        Active and reserved listings come first and all fit the first page; sold listings follow.
        Each item has `ownerDetails`.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MyListingPage' }
        default: { $ref: '#/components/responses/Error' }

  /me/saved-listings:
    get:
      operationId: listSavedListings
      summary: Saved listings, last saved first
      description: >-
        Includes sold listings, but no removed ones.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListingPage' }
        default: { $ref: '#/components/responses/Error' }

  /me/saved-listings/{id}:
    put:
      operationId: saveListing
      summary: Save a listing
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unsaveListing
      summary: Unsave a listing
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

  /users/{id}:
    get:
      operationId: getSeller
      summary: A seller's public profile
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Seller' }
        default: { $ref: '#/components/responses/Error' }

  /media:
    post:
      operationId: uploadPhoto
      summary: Upload a photo
      description: >-
        JPEG, PNG or WebP of at most 15 MB and 50 megapixels. An upload that no listing claims is
        deleted after 24 hours.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
        default: { $ref: '#/components/responses/Error' }

  /media/{key}:
    get:
      operationId: getPhoto
      summary: A full-size photo
      description: >-
        The key is the secret.
      security: []
      parameters:
        - $ref: '#/components/parameters/PhotoKey'
      responses:
        '200': { $ref: '#/components/responses/Photo' }
        default: { $ref: '#/components/responses/Error' }

  /media/{key}/thumbnail:
    get:
      operationId: getThumbnail
      summary: A photo's thumbnail
      security: []
      parameters:
        - $ref: '#/components/parameters/PhotoKey'
      responses:
        '200': { $ref: '#/components/responses/Photo' }
        default: { $ref: '#/components/responses/Error' }

  /listings:
    get:
      operationId: listListings
      summary: Active and reserved listings, 20 a page
      parameters:
        - name: course
          in: query
          schema: { type: string }
        - name: q
          in: query
          description: Substring of title, authors, ISBN or course; at most 120 characters.
          schema: { type: string }
        - name: isbn
          in: query
          schema: { type: string }
        - name: sellerId
          in: query
          schema: { $ref: '#/components/schemas/Id' }
        - name: condition
          in: query
          schema: { type: array, items: { $ref: '#/components/schemas/Condition' } }
        - name: maxPrice
          in: query
          schema: { type: integer }
        - name: sort
          in: query
          schema: { $ref: '#/components/schemas/ListingSort' }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListingPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createListing
      summary: Publish a listing
      description: >-
        A repeated `clientId` returns the first listing. Fails with `listing_limit` at 30 open
        listings, and with `photo_unavailable` for a key that is not an unclaimed upload of this
        user.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ListingRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Error' }

  /listings/{id}:
    get:
      operationId: getListing
      summary: A listing with `details`
      description: >-
        A removed listing, or one of a blocked or suspended seller, is `not_found`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateListing
      summary: Edit a listing or change its status
      description: >-
        Replies as `getListing` does.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ListingPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteListing
      summary: Remove a listing and its photos
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

  /books/{isbn}:
    get:
      operationId: getBook
      summary: What the campus knows about an ISBN
      description: >-
        Reads the book list, or else earlier listings. An unknown ISBN is `not_found`.
      parameters:
        - name: isbn
          in: path
          required: true
          schema: { type: string }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Book' }
        default: { $ref: '#/components/responses/Error' }

  /courses:
    get:
      operationId: suggestCourses
      summary: Up to 8 known course codes with a prefix
      parameters:
        - name: q
          in: query
          schema: { type: string }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourseList' }
        default: { $ref: '#/components/responses/Error' }

  /courses/{code}/books:
    get:
      operationId: listCourseBooks
      summary: A course's book list, required books first
      parameters:
        - name: code
          in: path
          required: true
          schema: { type: string }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourseBookList' }
        default: { $ref: '#/components/responses/Error' }

  /conversations:
    get:
      operationId: listConversations
      summary: Conversations by latest message, 30 a page
      description: >-
        A seller sees a conversation from its first message.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: openConversation
      summary: Create or reopen the conversation about a listing
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConversationRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Error' }

  /conversations/{id}:
    get:
      operationId: getConversation
      summary: One conversation
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Error' }

  /conversations/{id}/messages:
    get:
      operationId: listMessages
      summary: Messages, newest first, 30 a page
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Error' }

  /conversations/{id}/read:
    post:
      operationId: markConversationRead
      summary: Advance the user's read position
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReadRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

  /messages/{id}/meetup-response:
    post:
      operationId: respondToMeetup
      summary: Accept or decline a meetup
      description: >-
        Fails with `own_meetup`, `meetup_not_open` or `meetup_past`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MeetupResponseRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Error' }

  /blocks:
    get:
      operationId: listBlocks
      summary: Users whom the user blocked
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: blockUser
      summary: Block a user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BlockRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

  /blocks/{userId}:
    delete:
      operationId: unblockUser
      summary: Unblock a user
      parameters:
        - name: userId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

  /reports:
    post:
      operationId: createReport
      summary: Report a listing or user
      description: >-
        Repeating a report makes no second open report.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    PhotoKey:
      name: key
      in: path
      required: true
      schema: { type: string }
    Cursor:
      name: cursor
      in: query
      schema: { type: string }

  responses:
    Error:
      description: Error
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Photo:
      description: JPEG without metadata
      headers:
        Cache-Control:
          required: true
          schema: { type: string }
      content:
        image/jpeg:
          schema: { type: string, format: binary }

  schemas:
    Id:
      type: string
      format: uuid

    ErrorCode:
      type: string
      enum:
        - malformed_request
        - validation_failed
        - payload_too_large
        - unauthorized
        - forbidden
        - not_found
        - rate
        - unavailable
        - internal
        - invalid_credentials
        - account_not_activated
        - account_suspended
        - token_invalid
        - token_expired
        - token_used
        - photo_invalid
        - photo_too_large
        - photo_unavailable
        - listing_limit
        - listing_closed
        - invalid_transition
        - own_listing
        - conversation_closed
        - user_deleted
        - user_unavailable
        - own_meetup
        - meetup_not_open
        - meetup_past

    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        fields: { $ref: '#/components/schemas/FieldErrors' }
        retryAfterSeconds:
          type: integer
          description: Set with the code `rate`.

    FieldErrors:
      type: object
      description: Request field name to the text shown beside that field.
      additionalProperties: { type: string }

    HealthStatus:
      type: object
      required: [status]
      properties:
        status: { type: string }

    CampusConfig:
      type: object
      required: [universityDomain, supportEmail, publicUrl, meetupSpots]
      properties:
        universityDomain: { type: string }
        supportEmail: { type: string }
        publicUrl:
          type: string
          description: Base of /terms, /privacy and shared listing links (/l/{id}).
        meetupSpots: { type: array, items: { type: string } }

    SignUpRequest:
      type: object
      required: [email, displayName, password]
      properties:
        email: { type: string }
        displayName: { type: string }
        password: { type: string }

    SignInRequest:
      type: object
      required: [email, password]
      properties:
        email: { type: string }
        password: { type: string }

    TokenRequest:
      type: object
      required: [token]
      properties:
        token: { type: string }

    ResendRequest:
      type: object
      description: Either an address, or the token of an expired or used link.
      properties:
        email: { type: string }
        token: { type: string }

    PasswordResetRequest:
      type: object
      required: [token, password]
      properties:
        token: { type: string }
        password: { type: string }

    EmailAddress:
      type: object
      required: [email]
      properties:
        email: { type: string }

    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    UserStatus:
      type: string
      enum: [active, suspended, deleted]

    User:
      type: object
      required:
        [
          id,
          email,
          displayName,
          status,
          savedCourses,
          notifyMessages,
          notifyCourseAlerts,
          notifyPriceDrops,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        displayName: { type: string }
        status: { $ref: '#/components/schemas/UserStatus' }
        savedCourses: { type: array, items: { type: string } }
        notifyMessages: { type: boolean }
        notifyCourseAlerts: { type: boolean }
        notifyPriceDrops: { type: boolean }
        createdAt: { type: string, format: date-time }

    UserPatch:
      type: object
      properties:
        displayName: { type: string }
        savedCourses:
          type: array
          items: { type: string }
          description: Replaces the list; at most 10.
        notifyMessages: { type: boolean }
        notifyCourseAlerts: { type: boolean }
        notifyPriceDrops: { type: boolean }

    PublicUser:
      type: object
      description: A deleted account has the display name "Deleted user".
      required: [id, displayName, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        createdAt: { type: string, format: date-time }

    Seller:
      type: object
      required: [id, displayName, createdAt, soldCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        createdAt: { type: string, format: date-time }
        soldCount: { type: integer }

    DevicePlatform:
      type: string
      enum: [ios, android]

    DeviceRequest:
      type: object
      required: [deviceToken, platform]
      properties:
        deviceToken: { type: string }
        platform: { $ref: '#/components/schemas/DevicePlatform' }

    Upload:
      type: object
      required: [key]
      properties:
        key: { type: string }

    Condition:
      type: string
      enum: [new, like_new, good, fair, poor]

    AccessCode:
      type: string
      enum: [unused, used, none]

    ListingStatus:
      type: string
      enum: [active, reserved, sold, removed]

    ListingSort:
      type: string
      enum: [newest, price_asc, price_desc]

    Listing:
      type: object
      required:
        [
          id,
          sellerId,
          seller,
          title,
          courseCodes,
          condition,
          priceDollars,
          notes,
          photoKeys,
          status,
          isSaved,
          createdAt,
          updatedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        sellerId: { $ref: '#/components/schemas/Id' }
        seller: { $ref: '#/components/schemas/PublicUser' }
        title: { type: string }
        authors: { type: string }
        edition: { type: string }
        isbn:
          type: string
          description: Without hyphens, in the form (ISBN-10 or ISBN-13) that the seller entered.
        courseCodes: { type: array, items: { type: string } }
        condition: { $ref: '#/components/schemas/Condition' }
        accessCode: { $ref: '#/components/schemas/AccessCode' }
        priceDollars: { type: integer }
        previousPriceDollars:
          type: integer
          description: The price before the latest drop; always above priceDollars.
        notes: { type: string }
        photoKeys:
          type: array
          items: { type: string }
          description: The first photo is the cover.
        status: { $ref: '#/components/schemas/ListingStatus' }
        isSaved: { type: boolean }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        closedAt:
          type: string
          format: date-time
          description: When the listing was sold.
        details: { $ref: '#/components/schemas/ListingDetails' }
        ownerDetails: { $ref: '#/components/schemas/ListingOwnerDetails' }

    ListingDetails:
      type: object
      description: Present when a single listing is read or written.
      required: [sellerSoldCount, bookListMatches, otherCopies]
      properties:
        sellerSoldCount: { type: integer }
        bookListMatches:
          type: array
          items: { $ref: '#/components/schemas/BookListMatch' }
          description: One entry per course that has a book list; empty without an ISBN.
        otherCopies:
          type: array
          items: { $ref: '#/components/schemas/Listing' }
          description: Up to 10 open listings of the same ISBN, cheapest first.

    BookListMatch:
      type: object
      required: [courseCode, isOnList]
      properties:
        courseCode: { type: string }
        isOnList: { type: boolean }

    ListingOwnerDetails:
      type: object
      description: Present only for the seller.
      required: [conversationCount]
      properties:
        conversationCount: { type: integer }
        reservedFor: { $ref: '#/components/schemas/PublicUser' }

    ListingRequest:
      type: object
      required: [title, courseCodes, condition, priceDollars, photoKeys]
      properties:
        clientId:
          type: string
          description: Idempotency key of at most 64 characters.
        title: { type: string }
        authors: { type: string }
        edition: { type: string }
        isbn: { type: string }
        courseCodes: { type: array, items: { type: string } }
        condition: { $ref: '#/components/schemas/Condition' }
        accessCode: { $ref: '#/components/schemas/AccessCode' }
        priceDollars: { type: integer }
        notes: { type: string }
        photoKeys: { type: array, items: { type: string } }

    ListingPatch:
      type: object
      description: An empty string clears an optional text field; null clears accessCode.
      properties:
        title: { type: string }
        authors: { type: string }
        edition: { type: string }
        isbn: { type: string }
        courseCodes: { type: array, items: { type: string } }
        condition: { $ref: '#/components/schemas/Condition' }
        accessCode: { nullable: true, allOf: [{ $ref: '#/components/schemas/AccessCode' }] }
        priceDollars: { type: integer }
        notes: { type: string }
        photoKeys: { type: array, items: { type: string } }
        status: { $ref: '#/components/schemas/ListingStatus' }
        reservedForId:
          allOf: [{ $ref: '#/components/schemas/Id' }]
          description: >-
            With the status `reserved`, a buyer who has a conversation about the listing.

    ListingPage:
      type: object
      required: [items, nextCursor, isApproximate]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Listing' } }
        nextCursor: { type: string, nullable: true }
        isApproximate:
          type: boolean
          description: True when `q` has no substring match and the items are close matches.

    MyListingPage:
      type: object
      required: [items, nextCursor, counts]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Listing' } }
        nextCursor: { type: string, nullable: true }
        counts: { $ref: '#/components/schemas/ListingCounts' }

    ListingCounts:
      type: object
      required: [active, reserved, sold]
      properties:
        active: { type: integer }
        reserved: { type: integer }
        sold: { type: integer }

    Book:
      type: object
      required: [isbn, title, courseCodes]
      properties:
        isbn:
          type: string
          description: ISBN-13.
        title: { type: string }
        authors: { type: string }
        edition: { type: string }
        courseCodes:
          type: array
          items: { type: string }
          description: At most 3.
        priceGuide: { $ref: '#/components/schemas/PriceGuide' }

    PriceGuide:
      type: object
      description: Prices of the sold and open copies. Absent with fewer than three.
      required: [copyCount, soldCount, minPriceDollars, maxPriceDollars]
      properties:
        copyCount: { type: integer }
        soldCount: { type: integer }
        minPriceDollars: { type: integer }
        maxPriceDollars: { type: integer }

    CourseList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { type: string } }
        nextCursor: { type: string, nullable: true }

    CourseBook:
      type: object
      required: [isbn, title, copyCount]
      properties:
        isbn: { type: string }
        title: { type: string }
        authors: { type: string }
        edition: { type: string }
        isRequired: { type: boolean }
        copyCount:
          type: integer
          description: Open listings of this ISBN that the user can see, under any course.
        lowestPriceDollars: { type: integer }

    CourseBookList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CourseBook' } }
        nextCursor: { type: string, nullable: true }

    ConversationRequest:
      type: object
      required: [listingId]
      properties:
        listingId: { $ref: '#/components/schemas/Id' }

    Conversation:
      type: object
      required:
        [
          id,
          listingId,
          buyerId,
          sellerId,
          listing,
          otherUser,
          lastMessageAt,
          lastMessagePreview,
          lastSequence,
          unreadBuyer,
          unreadSeller,
          otherLastReadSequence,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        listingId: { $ref: '#/components/schemas/Id' }
        buyerId: { $ref: '#/components/schemas/Id' }
        sellerId: { $ref: '#/components/schemas/Id' }
        listing: { $ref: '#/components/schemas/ConversationListing' }
        otherUser: { $ref: '#/components/schemas/PublicUser' }
        lastMessageAt:
          type: string
          format: date-time
          description: The creation time while there is no message.
        lastMessagePreview: { type: string }
        lastMessageSenderId:
          allOf: [{ $ref: '#/components/schemas/Id' }]
          description: Absent for a system message.
        lastSequence: { type: integer }
        unreadBuyer: { type: integer }
        unreadSeller: { type: integer }
        otherLastReadSequence:
          type: integer
          description: The other user has read every message up to this sequence.
        closesAt:
          type: string
          format: date-time
          description: Seven days after the listing was sold or removed.
        sendRestriction: { $ref: '#/components/schemas/SendRestriction' }
        acceptedMeetup:
          allOf: [{ $ref: '#/components/schemas/Meetup' }]
          description: The most recently accepted meetup, past or future.

    SendRestriction:
      type: string
      description: The error code that a send would get now.
      enum: [conversation_closed, user_deleted, user_unavailable]

    ConversationListing:
      type: object
      required: [title, priceDollars, courseCodes, status, isReservedForBuyer]
      properties:
        title: { type: string }
        priceDollars: { type: integer }
        courseCodes: { type: array, items: { type: string } }
        status: { $ref: '#/components/schemas/ListingStatus' }
        photoKey:
          type: string
          description: Absent once the listing is removed.
        isReservedForBuyer: { type: boolean }

    ConversationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Conversation' } }
        nextCursor: { type: string, nullable: true }

    Meetup:
      type: object
      required: [messageId, meetupSpot, meetupAt]
      properties:
        messageId: { $ref: '#/components/schemas/Id' }
        meetupSpot: { type: string }
        meetupAt: { type: string, format: date-time }

    Inbox:
      type: object
      required: [unreadCount]
      properties:
        unreadCount:
          type: integer
          description: Unread messages in all visible conversations.
        nextMeetupConversation:
          allOf: [{ $ref: '#/components/schemas/Conversation' }]
          description: The conversation whose acceptedMeetup is the next to happen.

    MessageKind:
      type: string
      enum: [text, meetup, system]

    MeetupState:
      type: string
      enum: [proposed, accepted, declined, superseded]

    Message:
      type: object
      required: [id, conversationId, sequence, kind, body, clientId, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        conversationId: { $ref: '#/components/schemas/Id' }
        senderId:
          allOf: [{ $ref: '#/components/schemas/Id' }]
          description: Absent for a system message.
        sequence:
          type: integer
          description: Counts from 1 in each conversation, without gaps.
        kind: { $ref: '#/components/schemas/MessageKind' }
        body: { type: string }
        meetupSpot: { type: string }
        meetupAt: { type: string, format: date-time }
        meetupState: { $ref: '#/components/schemas/MeetupState' }
        clientId: { type: string }
        createdAt: { type: string, format: date-time }

    MessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string, nullable: true }

    ReadRequest:
      type: object
      required: [lastReadSequence]
      properties:
        lastReadSequence: { type: integer }

    MeetupResponseRequest:
      type: object
      required: [meetupState]
      properties:
        meetupState:
          allOf: [{ $ref: '#/components/schemas/MeetupState' }]
          description: Either `accepted` or `declined`.

    BlockRequest:
      type: object
      required: [userId]
      properties:
        userId: { $ref: '#/components/schemas/Id' }

    Block:
      type: object
      required: [id, blockerId, blockedId, user, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        blockerId: { $ref: '#/components/schemas/Id' }
        blockedId: { $ref: '#/components/schemas/Id' }
        user: { $ref: '#/components/schemas/PublicUser' }
        createdAt: { type: string, format: date-time }

    BlockPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Block' } }
        nextCursor: { type: string, nullable: true }

    ReportTargetType:
      type: string
      enum: [listing, user]

    ReportReason:
      type: string
      enum: [spam, not_a_book, offensive, scam, other]

    ReportRequest:
      type: object
      required: [targetType, targetId, reason]
      properties:
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { $ref: '#/components/schemas/Id' }
        reason: { $ref: '#/components/schemas/ReportReason' }
        text:
          type: string
          description: At most 500 characters.

    ClientEvent:
      description: A frame from the app on /ws.
      oneOf:
        - $ref: '#/components/schemas/MessageSendEvent'
        - $ref: '#/components/schemas/PingEvent'

    MessageSendEvent:
      type: object
      description: >-
        Idempotent by clientId. Answered by `message.ack` or `error`, in the order sent.
      required: [type, clientId, conversationId]
      properties:
        type: { type: string, enum: [message.send] }
        clientId:
          type: string
          description: At most 64 characters.
        conversationId: { $ref: '#/components/schemas/Id' }
        kind:
          allOf: [{ $ref: '#/components/schemas/MessageKind' }]
          description: Either `text` (the default) or `meetup`.
        body:
          type: string
          description: From 1 to 1,000 code points. The server writes the body of a meetup.
        meetupSpot:
          type: string
          description: From 1 to 80 code points.
        meetupAt: { type: string, format: date-time }

    PingEvent:
      type: object
      description: Heartbeat, answered by `pong`.
      required: [type]
      properties:
        type: { type: string, enum: [ping] }

    ServerEvent:
      description: A frame from the server on /ws.
      oneOf:
        - $ref: '#/components/schemas/ReadyEvent'
        - $ref: '#/components/schemas/PongEvent'
        - $ref: '#/components/schemas/MessageAckEvent'
        - $ref: '#/components/schemas/MessageNewEvent'
        - $ref: '#/components/schemas/MessageUpdatedEvent'
        - $ref: '#/components/schemas/UnreadUpdateEvent'
        - $ref: '#/components/schemas/ConversationReadEvent'
        - $ref: '#/components/schemas/ConversationUpdatedEvent'
        - $ref: '#/components/schemas/ListingNewEvent'
        - $ref: '#/components/schemas/ListingUpdatedEvent'
        - $ref: '#/components/schemas/UserVisibilityEvent'
        - $ref: '#/components/schemas/ErrorEvent'

    ReadyEvent:
      type: object
      description: >-
        The first frame. Every later change reaches this socket, so the app refetches now.
      required: [type]
      properties:
        type: { type: string, enum: [ready] }

    PongEvent:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [pong] }

    MessageAckEvent:
      type: object
      required: [type, clientId, id, message]
      properties:
        type: { type: string, enum: [message.ack] }
        clientId: { type: string }
        id: { $ref: '#/components/schemas/Id' }
        message: { $ref: '#/components/schemas/Message' }

    MessageNewEvent:
      type: object
      description: Sent to both participants.
      required: [type, message]
      properties:
        type: { type: string, enum: [message.new] }
        message: { $ref: '#/components/schemas/Message' }

    MessageUpdatedEvent:
      type: object
      description: A meetup changed state.
      required: [type, message]
      properties:
        type: { type: string, enum: [message.updated] }
        message: { $ref: '#/components/schemas/Message' }

    UnreadUpdateEvent:
      type: object
      required: [type, conversationId, conversationUnreadCount, unreadCount]
      properties:
        type: { type: string, enum: [unread.update] }
        conversationId: { $ref: '#/components/schemas/Id' }
        conversationUnreadCount: { type: integer }
        unreadCount:
          type: integer
          description: The total, as in Inbox.

    ConversationReadEvent:
      type: object
      description: The other participant read up to a sequence.
      required: [type, conversationId, lastReadSequence]
      properties:
        type: { type: string, enum: [conversation.read] }
        conversationId: { $ref: '#/components/schemas/Id' }
        lastReadSequence: { type: integer }

    ConversationUpdatedEvent:
      type: object
      description: The conversation's listing or other user changed; the app refetches it.
      required: [type, conversationId]
      properties:
        type: { type: string, enum: [conversation.updated] }
        conversationId: { $ref: '#/components/schemas/Id' }

    ListingNewEvent:
      type: object
      description: Sent to everyone who can see the listing.
      required: [type, listing]
      properties:
        type: { type: string, enum: [listing.new] }
        listing: { $ref: '#/components/schemas/Listing' }

    ListingUpdatedEvent:
      type: object
      description: A listing changed status. Sent to everyone who could see it.
      required: [type, listingId, status]
      properties:
        type: { type: string, enum: [listing.updated] }
        listingId: { $ref: '#/components/schemas/Id' }
        status: { $ref: '#/components/schemas/ListingStatus' }

    UserVisibilityEvent:
      type: object
      description: A block between the recipient and this user began or ended.
      required: [type, userId, isVisible]
      properties:
        type: { type: string, enum: [user.visibility] }
        userId: { $ref: '#/components/schemas/Id' }
        isVisible: { type: boolean }

    ErrorEvent:
      type: object
      description: >-
        A send may be retried after `rate`, `unavailable` or `internal`; other codes are final.
      required: [type, code, message]
      properties:
        type: { type: string, enum: [error] }
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        clientId: { type: string }
        retryAfterSeconds: { type: integer }
