openapi: 3.0.3
info:
  title: Medley API
  version: 0.1.0
  description: |
    Text limits count Unicode code points. The client generates the UUID of anything that costs
    credits; a repeated request returns the first result and is charged once.
security:
  - bearer: []

paths:
  # Accounts
  /healthz:
    get:
      operationId: getHealth
      security: []
      responses:
        '200': { description: The server is ready to serve. }
        default: { $ref: '#/components/responses/Error' }
  /auth/anonymous:
    post:
      operationId: createGuest
      security: []
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/GuestRequest' } } } }
      responses:
        '200': { description: A new guest and its session., content: { application/json: { schema: { $ref: '#/components/schemas/SignInResult' } } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/magic-link:
    post:
      operationId: sendSignInEmail
      security: []
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/SignInEmailRequest' } } } }
      responses:
        '200': { description: The email was sent., content: { application/json: { schema: { $ref: '#/components/schemas/SignInEmailResult' } } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/link:
    get:
      operationId: getSignInPage
      description: The page that an emailed link opens. It hands the token to the app and consumes nothing.
      security: []
      parameters:
        - { name: token, in: query, required: true, schema: { type: string } }
      responses:
        '200': { description: An HTML page., content: { text/html: { schema: { type: string } } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifyEmail
      security: []
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/EmailProof' } } } }
      responses:
        '200': { description: The account of the address and a session., content: { application/json: { schema: { $ref: '#/components/schemas/SignInResult' } } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/convert:
    post:
      operationId: convertGuest
      description: |
        Gives the calling guest an email address and keeps its data. If the address is registered, the
        guest is merged into that account; while the guest has work running, the answer is `conflict`
        and the proof stays valid.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/EmailProof' } } } }
      responses:
        '200': { description: The account and a new session., content: { application/json: { schema: { $ref: '#/components/schemas/SignInResult' } } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      responses:
        '204': { description: The calling session is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /account:
    get:
      operationId: getAccount
      responses:
        '200': { description: The caller., content: { application/json: { schema: { $ref: '#/components/schemas/User' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      description: Revokes every session and detaches the email at once. A background task deletes all rows and files.
      responses:
        '204': { description: The deletion is recorded. }
        default: { $ref: '#/components/responses/Error' }
  /account/export:
    get:
      operationId: exportAccount
      description: Limited to 10 requests an hour.
      responses:
        '200': { description: Everything stored about the caller., content: { application/json: { schema: { $ref: '#/components/schemas/AccountExport' } } } }
        default: { $ref: '#/components/responses/Error' }
  /sessions:
    get:
      operationId: listSessions
      responses:
        '200': { description: 'The signed-in devices: the calling one, then the most recently used.', content: { application/json: { schema: { $ref: '#/components/schemas/SessionList' } } } }
        default: { $ref: '#/components/responses/Error' }
  /sessions/{id}:
    delete:
      operationId: revokeSession
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /settings:
    get:
      operationId: getSettings
      responses:
        '200': { description: The caller's settings., content: { application/json: { schema: { $ref: '#/components/schemas/Settings' } } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateSettings
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/Settings' } } } }
      responses:
        '200': { description: The stored settings., content: { application/json: { schema: { $ref: '#/components/schemas/Settings' } } } }
        default: { $ref: '#/components/responses/Error' }

  # Credits and purchases
  /products:
    get:
      operationId: listProducts
      responses:
        '200': { description: What each product grants. Prices come from the device's store., content: { application/json: { schema: { $ref: '#/components/schemas/ProductList' } } } }
        default: { $ref: '#/components/responses/Error' }
  /purchases:
    post:
      operationId: redeemReceipt
      description: Grants a transaction once. Repeating the request succeeds and grants nothing.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseRequest' } } } }
      responses:
        '200': { description: The caller after the purchase., content: { application/json: { schema: { $ref: '#/components/schemas/User' } } } }
        default: { $ref: '#/components/responses/Error' }
  /credits/ledger:
    get:
      operationId: listLedgerEntries
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200': { description: '50 entries, newest first.', content: { application/json: { schema: { $ref: '#/components/schemas/LedgerPage' } } } }
        default: { $ref: '#/components/responses/Error' }

  # Catalog
  /models:
    get:
      operationId: listModels
      responses:
        '200': { description: Every model of the catalog., content: { application/json: { schema: { $ref: '#/components/schemas/ModelList' } } } }
        default: { $ref: '#/components/responses/Error' }

  # Chat
  /chat:
    post:
      operationId: sendPrompt
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ChatRequest' } } } }
      responses:
        '200': { $ref: '#/components/responses/ReplyStream' }
        default: { $ref: '#/components/responses/Error' }
  /messages/{id}/replies:
    post:
      operationId: createReply
      description: Adds another reply to a prompt and selects it.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ReplyRequest' } } } }
      responses:
        '200': { $ref: '#/components/responses/ReplyStream' }
        default: { $ref: '#/components/responses/Error' }
  /messages/{id}/events:
    get:
      operationId: followReply
      description: Replays a reply from its start, then continues live.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { $ref: '#/components/responses/ReplyStream' }
        default: { $ref: '#/components/responses/Error' }
  /messages/{id}/stop:
    post:
      operationId: stopReply
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The reply has ended. }
        default: { $ref: '#/components/responses/Error' }
  /messages/{id}/select:
    post:
      operationId: selectMessage
      description: Selects the most recent branch through a message, and ends an undecided comparison.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The first page of that branch., content: { application/json: { schema: { $ref: '#/components/schemas/MessagePage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /messages/{id}/report:
    post:
      operationId: reportReply
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ReplyReport' } } } }
      responses:
        '204': { description: The report is stored for the operator. }
        default: { $ref: '#/components/responses/Error' }
  /conversations:
    get:
      operationId: listConversations
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { name: query, in: query, description: 'Literal text of at most 200 characters, found in titles and messages in any letter case.', schema: { type: string } }
      responses:
        '200': { description: '30 conversations, pinned first, then newest first.', content: { application/json: { schema: { $ref: '#/components/schemas/ConversationPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /conversations/{id}:
    patch:
      operationId: updateConversation
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ConversationUpdate' } } } }
      responses:
        '200': { description: The changed conversation., content: { application/json: { schema: { $ref: '#/components/schemas/Conversation' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteConversation
      description: Stops and charges any running reply first.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The conversation and its messages are deleted. }
        default: { $ref: '#/components/responses/Error' }
  /conversations/{id}/export:
    get:
      operationId: exportConversation
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The selected branch., content: { application/json: { schema: { $ref: '#/components/schemas/ConversationExport' } } } }
        default: { $ref: '#/components/responses/Error' }
  /conversations/{id}/messages:
    get:
      operationId: listMessages
      parameters: [{ $ref: '#/components/parameters/Id' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200': { description: '40 messages of the selected branch, newest first.', content: { application/json: { schema: { $ref: '#/components/schemas/MessagePage' } } } }
        default: { $ref: '#/components/responses/Error' }

  # Files
  /uploads:
    post:
      operationId: createUpload
      requestBody: { $ref: '#/components/requestBodies/File' }
      responses:
        '200': { description: The stored file., content: { application/json: { schema: { $ref: '#/components/schemas/Upload' } } } }
        default: { $ref: '#/components/responses/Error' }
  /files/{key}:
    get:
      operationId: getFile
      description: Serves a stored file by the signed URL that another response gave. Supports range requests.
      security: []
      parameters:
        - { name: key, in: path, required: true, schema: { type: string } }
        - { name: expires, in: query, required: true, schema: { type: integer } }
        - { name: signature, in: query, required: true, schema: { type: string } }
      responses:
        '200': { description: The file., content: { application/octet-stream: { schema: { type: string, format: binary } } } }
        default: { $ref: '#/components/responses/Error' }

  # Documents, text tools and photos
  /documents:
    post:
      operationId: importDocument
      description: Extracts the text of a PDF, DOCX, XLSX, PPTX or TXT file of at most 20 MB, free of charge.
      requestBody: { $ref: '#/components/requestBodies/File' }
      responses:
        '200': { description: The document., content: { application/json: { schema: { $ref: '#/components/schemas/Document' } } } }
        default: { $ref: '#/components/responses/Error' }
  /documents/{id}/recognize:
    post:
      operationId: recognizeDocument
      description: Transcribes the first 20 of scannedPages. Without scanned pages it changes and costs nothing.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The document with those pages., content: { application/json: { schema: { $ref: '#/components/schemas/Document' } } } }
        default: { $ref: '#/components/responses/Error' }
  /tools/estimate:
    post:
      operationId: estimateToolRun
      description: Prices a run without starting it. It ignores id, and needs neither query nor targetLanguage.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ToolRequest' } } } }
      responses:
        '200': { description: The price., content: { application/json: { schema: { $ref: '#/components/schemas/ToolEstimate' } } } }
        default: { $ref: '#/components/responses/Error' }
  /tools/run:
    post:
      operationId: runTool
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ToolRequest' } } } }
      responses:
        '200':
          description: |
            Server-sent events: `start` (ToolStartEvent), any number of `progress` (ToolProgress),
            then exactly one `done` (ToolDoneEvent) or `error` (ApiError).
          content: { text/event-stream: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /tools/runs/{id}:
    get:
      operationId: getToolRun
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The run., content: { application/json: { schema: { $ref: '#/components/schemas/ToolRun' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteToolRun
      description: Cancels a running run first.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The run is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /tools/runs/{id}/events:
    get:
      operationId: followToolRun
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The events of runTool., content: { text/event-stream: { schema: { type: string } } } }
        default: { $ref: '#/components/responses/Error' }
  /tools/runs/{id}/cancel:
    post:
      operationId: cancelToolRun
      description: Keeps and charges the chunks that are complete.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The ended run., content: { application/json: { schema: { $ref: '#/components/schemas/ToolRun' } } } }
        default: { $ref: '#/components/responses/Error' }
  /tools/runs/{id}/attachments:
    post:
      operationId: createToolAttachments
      description: Stores the source and the result of a run as documents that a prompt can attach. It omits a source that would not fit the context of the run's model.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ToolAttachmentsRequest' } } } }
      responses:
        '200': { description: The documents., content: { application/json: { schema: { $ref: '#/components/schemas/ToolAttachments' } } } }
        default: { $ref: '#/components/responses/Error' }
  /photos/estimate:
    get:
      operationId: estimatePhotoPrices
      responses:
        '200': { description: The prices of one photo., content: { application/json: { schema: { $ref: '#/components/schemas/PhotoPrices' } } } }
        default: { $ref: '#/components/responses/Error' }
  /scans:
    post:
      operationId: scanPhoto
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PhotoRequest' } } } }
      responses:
        '200': { description: The text in the photo., content: { application/json: { schema: { $ref: '#/components/schemas/Scan' } } } }
        default: { $ref: '#/components/responses/Error' }
  /analyze:
    post:
      operationId: analyzePhoto
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PhotoRequest' } } } }
      responses:
        '200': { description: The labelled list., content: { application/json: { schema: { $ref: '#/components/schemas/PhotoAnalysis' } } } }
        default: { $ref: '#/components/responses/Error' }
  /analyses/{id}:
    get:
      operationId: getPhotoAnalysis
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: The analysis., content: { application/json: { schema: { $ref: '#/components/schemas/PhotoAnalysis' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePhotoAnalysis
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The analysis is deleted. }
        default: { $ref: '#/components/responses/Error' }

  # Media jobs and the library
  /jobs:
    get:
      operationId: listJobs
      responses:
        '200': { description: 'Every unfinished job and the 10 that finished last, newest first.', content: { application/json: { schema: { $ref: '#/components/schemas/MediaJobList' } } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createJob
      description: Debits the price and queues the job. A user may have 10 unfinished jobs, of which 2 run at a time.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/JobRequest' } } } }
      responses:
        '200': { description: 'The job.', content: { application/json: { schema: { $ref: '#/components/schemas/MediaJob' } } } }
        default: { $ref: '#/components/responses/Error' }
  /jobs/{id}:
    get:
      operationId: getJob
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: 'The job.', content: { application/json: { schema: { $ref: '#/components/schemas/MediaJob' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteJob
      description: Refunds a queued job first. A running job answers conflict.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The job and its files are deleted. }
        default: { $ref: '#/components/responses/Error' }
  /jobs/{id}/cancel:
    post:
      operationId: cancelJob
      description: Cancels and refunds a queued job. A job that has started answers conflict.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: 'The cancelled job.', content: { application/json: { schema: { $ref: '#/components/schemas/MediaJob' } } } }
        default: { $ref: '#/components/responses/Error' }
  /jobs/{id}/events:
    get:
      operationId: followJob
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: Server-sent events. A `status` (MediaJob) comes at once and on each change, until the job ends.
          content: { text/event-stream: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /library:
    get:
      operationId: listLibraryItems
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { name: filter, in: query, schema: { $ref: '#/components/schemas/LibraryFilter' } }
        - { name: query, in: query, description: 'Literal text of at most 200 characters, found in any letter case.', schema: { type: string } }
      responses:
        '200': { description: '30 generated media, tool results and photo analyses, newest first.', content: { application/json: { schema: { $ref: '#/components/schemas/LibraryPage' } } } }
        default: { $ref: '#/components/responses/Error' }

  # Voices
  /voices:
    get:
      operationId: listVoices
      responses:
        '200': { description: The voice presets. The first is the default., content: { application/json: { schema: { $ref: '#/components/schemas/VoiceList' } } } }
        default: { $ref: '#/components/responses/Error' }

  # Watch pairing
  /auth/pairings:
    post:
      operationId: startPairing
      description: Starts a device authorization in the style of RFC 8628.
      security: []
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PairingRequest' } } } }
      responses:
        '200': { description: The codes of a new pairing., content: { application/json: { schema: { $ref: '#/components/schemas/Pairing' } } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/pairings/approve:
    post:
      operationId: approvePairing
      description: An unknown or expired code is `invalid_code`. A user may send 5 of those in 15 minutes.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PairingApproval' } } } }
      responses:
        '200': { description: The watch that may now sign in as the caller., content: { application/json: { schema: { $ref: '#/components/schemas/ApprovedPairing' } } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/pairings/token:
    post:
      operationId: pollPairing
      description: Returns the token once. An expired or redeemed pairing is `invalid_code`.
      security: []
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PairingPoll' } } } }
      responses:
        '200': { description: The state of the pairing., content: { application/json: { schema: { $ref: '#/components/schemas/PairingResult' } } } }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearer: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor: { name: cursor, in: query, description: The nextCursor of the previous page., schema: { type: string } }

  requestBodies:
    File:
      required: true
      content:
        multipart/form-data:
          schema:
            type: object
            required: [file]
            properties:
              file: { type: string, format: binary }

  responses:
    Error:
      description: The request was refused or failed. A 429 has a Retry-After header.
      content: { application/json: { schema: { $ref: '#/components/schemas/ApiError' } } }
    ReplyStream:
      description: |
        Server-sent events: `start` (ReplyStartEvent), any number of `reasoning` and `delta`
        (TextEvent), at most one `sources` (SourcesEvent), then exactly one `done` (ReplyDoneEvent)
        or `error` (ApiError).
      content: { text/event-stream: { schema: { type: string } } }

  schemas:
    ErrorCode:
      type: string
      enum:
        - unauthorized
        - forbidden
        - insufficient_credits
        - plan_required
        - not_found
        - conflict
        - credits_reserved
        - payload_too_large
        - invalid_request
        - invalid_code
        - invalid_receipt
        - vision_required
        - unsupported_format
        - password_protected
        - character_limit_exceeded
        - duration_exceeded
        - empty_document
        - rate_limited
        - provider_error
        - provider_timeout
        - provider_refusal
        - unavailable
        - internal_error
    ApiError:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: 'Technical English. For provider_refusal, the reason that the provider gave, or empty.' }

    # Accounts
    Plan: { type: string, enum: [free, plus, pro] }
    User:
      type: object
      required: [id, isAnonymous, createdAt, plan, creditBalance, adsEnabled]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        isAnonymous: { type: boolean }
        createdAt: { type: string, format: date-time }
        plan: { $ref: '#/components/schemas/Plan' }
        subscriptionExpiresAt: { type: string, format: date-time }
        creditBalance: { type: integer }
        adsEnabled: { type: boolean }
    GuestRequest:
      type: object
      properties:
        deviceName: { type: string, x-oapi-codegen-extra-tags: { validate: max=100 } }
    SignInEmailRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, description: Trimmed and case-insensitive. }
        codeChallenge:
          type: string
          description: The base64url SHA-256 of codeVerifier. Without it the email has a code and no link.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,len=43,base64rawurl' }
        language: { type: string, description: 'The language of the email: en, es or zh. Any other value gives English.' }
    SignInEmailResult:
      type: object
      required: [resendDelaySeconds]
      properties:
        resendDelaySeconds: { type: integer }
    EmailProof:
      type: object
      description: Either email and code, or linkToken and codeVerifier.
      properties:
        email: { type: string, x-oapi-codegen-extra-tags: { validate: required_without=LinkToken } }
        code: { type: string, x-oapi-codegen-extra-tags: { validate: required_without=LinkToken } }
        linkToken: { type: string }
        codeVerifier: { type: string, x-oapi-codegen-extra-tags: { validate: required_with=LinkToken } }
        deviceName: { type: string, x-oapi-codegen-extra-tags: { validate: max=100 } }
    SignInResult:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    DeviceSession:
      type: object
      required: [id, kind, deviceName, isCurrent, createdAt, lastUsedAt]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, enum: [phone, watch] }
        deviceName: { type: string }
        isCurrent: { type: boolean }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time, description: Accurate to an hour. }
    SessionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DeviceSession' } }
    AccountExport:
      type: object
      required: [exportedAt, tables]
      properties:
        exportedAt: { type: string, format: date-time }
        tables:
          type: object
          description: The caller's rows by table name. A column that names a stored file holds its signed URL.
          additionalProperties: { type: array, items: { type: object, additionalProperties: true } }
    Settings:
      type: object
      required: [defaultModelId, voiceId, speechRate, temperature, systemPrompt, wakeWordEnabled, uiLanguage]
      properties:
        defaultModelId: { type: string, x-oapi-codegen-extra-tags: { validate: required } }
        voiceId: { type: string, x-oapi-codegen-extra-tags: { validate: 'required,max=64' } }
        speechRate: { type: number, format: double, x-oapi-codegen-extra-tags: { validate: 'min=0.5,max=2' } }
        temperature: { type: number, format: double, x-oapi-codegen-extra-tags: { validate: 'min=0,max=1.5' } }
        systemPrompt: { type: string, x-oapi-codegen-extra-tags: { validate: max=4000 } }
        wakeWordEnabled: { type: boolean }
        uiLanguage: { type: string, enum: [system, en, es, zh], x-oapi-codegen-extra-tags: { validate: oneof=system en es zh } }

    # Credits and purchases
    Product:
      type: object
      required: [id, kind, credits]
      properties:
        id: { type: string }
        kind: { type: string, enum: [consumable, subscription] }
        credits: { type: integer, description: 'For a subscription, the credits of each period.' }
        plan: { $ref: '#/components/schemas/Plan' }
    ProductList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Product' } }
    PurchaseRequest:
      type: object
      required: [receipt]
      properties:
        receipt: { type: string, x-oapi-codegen-extra-tags: { validate: 'required,max=8192' } }
        isRestore: { type: boolean, description: 'Also moves an active subscription from another account, without its credits.' }
    LedgerReason: { type: string, enum: [signup, daily_grant, purchase, subscription, usage, refund, merge, adjustment] }
    LedgerFeature: { type: string, enum: [chat, search, rewrite, translate, grammar, summarize, find, scan, analysis, image, image_edit, video, music, sfx] }
    CreditLedger:
      type: object
      required: [id, userId, delta, reason, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        delta: { type: integer }
        reason: { $ref: '#/components/schemas/LedgerReason' }
        refId: { type: string }
        feature: { $ref: '#/components/schemas/LedgerFeature' }
        detail: { type: string, description: 'The model name for usage and refunds, the product id for purchases.' }
        createdAt: { type: string, format: date-time }
    LedgerPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CreditLedger' } }
        nextCursor: { type: string }

    # Catalog
    ModelKind: { type: string, enum: [chat, search, image, video, music, sfx] }
    ModelTier: { type: string, enum: [free, paid] }
    ModelAvatar: { type: string, enum: [bolt, brain, eye, globe, feather, sparkle] }
    ModelInfo:
      type: object
      required: [id, kind, displayName, avatar, supportsVision, supportsReasoning, tier]
      properties:
        id: { type: string }
        kind: { $ref: '#/components/schemas/ModelKind' }
        displayName: { type: string }
        description: { type: object, description: The model's purpose by language code., additionalProperties: { type: string } }
        avatar: { $ref: '#/components/schemas/ModelAvatar' }
        supportsVision: { type: boolean }
        supportsReasoning: { type: boolean }
        tier: { $ref: '#/components/schemas/ModelTier' }
        costPer1kTokens: { type: integer }
        reservedInputTokens: { type: integer }
        costPerJob: { type: integer }
        costPeriodSeconds: { type: integer, description: 'When set, costPerJob is charged for each started period of this length.' }
        maxPromptLength: { type: integer, description: 'The most characters of a prompt, if the model accepts fewer than the API.' }
        maxSampleSeconds: { type: integer, description: How much of the start of a sample a music model uses. }
    ModelList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ModelInfo' } }

    # Chat
    ChatRequest:
      type: object
      required: [conversationId, messageId, modelId, text]
      properties:
        conversationId: { type: string, format: uuid, description: A new id creates the conversation., x-oapi-codegen-extra-tags: { validate: required } }
        messageId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: required } }
        modelId: { type: string, x-oapi-codegen-extra-tags: { validate: required } }
        text: { type: string, description: 'At most 4,000 characters; empty only with an attachment.', x-oapi-codegen-extra-tags: { validate: max=4000 } }
        parentId: { type: string, format: uuid, nullable: true, description: Absent continues the selected branch; null starts a branch at the root. }
        attachmentIds:
          type: array
          description: At most four uploaded images or imported documents.
          items: { type: string, format: uuid }
          x-oapi-codegen-extra-tags: { validate: 'max=4,unique' }
        compareModelId: { type: string, description: A second model that answers the same prompt. Its reply is listed in the start event. }
        isSpoken: { type: boolean, description: Asks the model for a short answer that suits being read aloud. }
    ReplyRequest:
      type: object
      required: [replyId, modelId]
      properties:
        replyId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: required } }
        modelId: { type: string, x-oapi-codegen-extra-tags: { validate: required } }
        isSpoken: { type: boolean }
    Source:
      type: object
      required: [url, title]
      properties:
        url: { type: string }
        title: { type: string }
    Attachment:
      type: object
      required: [id, kind]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, enum: [image, document] }
        url: { type: string }
        width: { type: integer }
        height: { type: integer }
        fileName: { type: string }
    MessageRole: { type: string, enum: [user, assistant] }
    MessageStatus: { type: string, enum: [streaming, done, stopped, failed] }
    Message:
      type: object
      required: [id, conversationId, role, text, modelId, status, creditsCharged, versionIds, createdAt]
      properties:
        id: { type: string, format: uuid }
        conversationId: { type: string, format: uuid }
        parentId: { type: string, format: uuid, x-go-type-skip-optional-pointer: false }
        role: { $ref: '#/components/schemas/MessageRole' }
        text: { type: string }
        reasoning: { type: string }
        modelId: { type: string }
        status: { $ref: '#/components/schemas/MessageStatus' }
        attachments: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
        sources: { type: array, items: { $ref: '#/components/schemas/Source' } }
        cutoffReason: { type: string, enum: [length, balance], description: Why a finished reply is incomplete. }
        errorCode: { $ref: '#/components/schemas/ErrorCode' }
        refusalReason: { type: string }
        creditsCharged: { type: integer }
        inputTokens: { type: integer }
        outputTokens: { type: integer }
        reasoningMs: { type: integer }
        durationMs: { type: integer }
        historyStartId: { type: string, format: uuid, x-go-type-skip-optional-pointer: false, description: 'The oldest message that the model was sent, when older ones were left out.' }
        isComparing: { type: boolean, description: This reply and a sibling wait for the user to keep one. }
        versionIds: { type: array, description: 'This message and its siblings, oldest first.', items: { type: string, format: uuid } }
        createdAt: { type: string, format: date-time }
    MessagePage:
      type: object
      required: [items, conversation]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string }
        conversation: { $ref: '#/components/schemas/Conversation' }
    Conversation:
      type: object
      required: [id, title, modelId, preview, isPinned, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        modelId: { type: string }
        preview: { type: string, description: 'The start of the last message or, in a search result, the matching excerpt.' }
        isPinned: { type: boolean }
        systemPromptSnapshot: { type: string, description: Left out of lists. }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    ConversationPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Conversation' } }
        nextCursor: { type: string }
    ConversationUpdate:
      type: object
      properties:
        title: { type: string, x-go-type-skip-optional-pointer: false, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' } }
        isPinned: { type: boolean, x-go-type-skip-optional-pointer: false }
    ConversationExport:
      type: object
      required: [markdown]
      properties:
        markdown: { type: string }
    ReplyReport:
      type: object
      required: [reason]
      properties:
        reason: { type: string, enum: [harmful, incorrect, other], x-oapi-codegen-extra-tags: { validate: oneof=harmful incorrect other } }
    ReplyStartEvent:
      type: object
      required: [id, messages]
      properties:
        id: { type: string, format: uuid }
        messages: { type: array, description: 'For a POST, the replies and then their prompt; otherwise empty.', items: { $ref: '#/components/schemas/Message' } }
    TextEvent:
      type: object
      required: [text]
      properties:
        text: { type: string }
    SourcesEvent:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Source' } }
    ReplyDoneEvent:
      type: object
      required: [message, creditBalance]
      properties:
        message: { $ref: '#/components/schemas/Message' }
        creditBalance: { type: integer }

    # Files
    Upload:
      type: object
      required: [id, url]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
        width: { type: integer }
        height: { type: integer }
        durationSeconds: { type: number, format: double }

    # Documents, text tools and photos
    DocumentFormat: { type: string, enum: [pdf, docx, xlsx, pptx, txt] }
    Document:
      type: object
      required: [id, fileName, format, text, scannedPages]
      properties:
        id: { type: string, format: uuid }
        fileName: { type: string }
        format: { $ref: '#/components/schemas/DocumentFormat' }
        text: { type: string }
        pageCount: { type: integer, description: 'Pages of a PDF, slides of a PPTX or sheets of an XLSX.' }
        scannedPages: { type: array, description: 'The pages without a text layer, counted from 1.', items: { type: integer } }
        recognition: { $ref: '#/components/schemas/RecognitionOffer' }
    RecognitionOffer:
      type: object
      description: What the next recognizeDocument does. Absent without scanned pages or a vision model.
      x-go-type-skip-optional-pointer: false
      required: [pageCount, credits]
      properties:
        pageCount: { type: integer }
        credits: { type: integer }
    ToolOperation: { type: string, enum: [rewrite, translate, grammar, summarize, find] }
    ToolRequest:
      type: object
      description: Needs either inputText or documentId. Summarize and find accept 2,000,000 characters, the others 200,000.
      required: [operation]
      properties:
        id: { type: string, format: uuid, description: Required by runTool. }
        operation:
          allOf: [{ $ref: '#/components/schemas/ToolOperation' }]
          x-oapi-codegen-extra-tags: { validate: oneof=rewrite translate grammar summarize find }
        inputText: { type: string }
        sourceFileName: { type: string, description: The file that inputText was edited from., x-oapi-codegen-extra-tags: { validate: max=255 } }
        documentId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: excluded_with=InputText } }
        modelId: { type: string, description: A model of kind chat. The default is the first free one. }
        style: { type: string, x-oapi-codegen-extra-tags: { validate: max=40 } }
        ageLevel: { type: integer, description: Absent means adult., x-go-type-skip-optional-pointer: false, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=6,max=18' } }
        wordLimit: { type: integer, x-go-type-skip-optional-pointer: false, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=10,max=5000' } }
        targetLanguage: { type: string, description: The name of a language. Required by translate., x-oapi-codegen-extra-tags: { validate: max=40 } }
        query: { type: string, description: Required by find., x-oapi-codegen-extra-tags: { validate: max=500 } }
    ToolEstimate:
      type: object
      required: [credits]
      properties:
        credits: { type: integer, description: 'What the run reserves, and the most that it can cost.' }
    ToolRunStatus: { type: string, enum: [running, done, cancelled, failed] }
    ToolProgress:
      type: object
      required: [completedCount, totalCount]
      properties:
        completedCount: { type: integer }
        totalCount: { type: integer }
    Quote:
      type: object
      description: A passage of the source, with the text around it.
      required: [text, before, after]
      properties:
        text: { type: string }
        before: { type: string }
        after: { type: string }
        page: { type: integer, description: 'The page, slide or sheet on which it starts, counted from 1.' }
    ToolRun:
      type: object
      required: [id, operation, modelId, status, progress, outputText, quotes, creditsCharged, createdAt]
      properties:
        id: { type: string, format: uuid }
        operation: { $ref: '#/components/schemas/ToolOperation' }
        modelId: { type: string }
        status: { $ref: '#/components/schemas/ToolRunStatus' }
        progress: { $ref: '#/components/schemas/ToolProgress' }
        inputText: { type: string, description: 'Only in a rewrite or grammar run that has ended, for comparison with outputText.' }
        sourceFileName: { type: string }
        sourceFormat: { $ref: '#/components/schemas/DocumentFormat' }
        style: { type: string }
        ageLevel: { type: integer }
        wordLimit: { type: integer }
        targetLanguage: { type: string }
        query: { type: string }
        outputText: { type: string, description: Empty when find located no quote. }
        quotes: { type: array, items: { $ref: '#/components/schemas/Quote' } }
        errorCode: { $ref: '#/components/schemas/ErrorCode' }
        refusalReason: { type: string }
        creditsCharged: { type: integer }
        createdAt: { type: string, format: date-time }
    ToolStartEvent:
      type: object
      required: [id, toolRun]
      properties:
        id: { type: string, format: uuid }
        toolRun: { $ref: '#/components/schemas/ToolRun' }
    ToolDoneEvent:
      type: object
      required: [toolRun, creditBalance]
      properties:
        toolRun: { $ref: '#/components/schemas/ToolRun' }
        creditBalance: { type: integer }
    ToolAttachmentsRequest:
      type: object
      required: [sourceName, resultName, resultText]
      properties:
        sourceName: { type: string, x-oapi-codegen-extra-tags: { validate: 'required,max=255' } }
        resultName: { type: string, x-oapi-codegen-extra-tags: { validate: 'required,max=255' } }
        resultText: { type: string, description: The result as the user reviewed it., x-oapi-codegen-extra-tags: { validate: 'required,max=2000000' } }
    ToolAttachments:
      type: object
      required: [items, isSourceOmitted]
      properties:
        isSourceOmitted: { type: boolean }
        items:
          type: array
          items: { $ref: '#/components/schemas/ToolAttachment' }
    ToolAttachment:
      type: object
      required: [id, fileName, byteCount]
      properties:
        id: { type: string, format: uuid }
        fileName: { type: string }
        byteCount: { type: integer, description: The size of the text in UTF-8. }
    PhotoPrices:
      type: object
      description: The most that one photo can cost.
      required: [modelId, scanCredits, analysisCredits]
      properties:
        modelId: { type: string }
        scanCredits: { type: integer }
        analysisCredits: { type: integer }
    PhotoRequest:
      type: object
      required: [id, uploadId]
      properties:
        language: { type: string, description: 'The BCP 47 language of an analysis. The default is en.', x-oapi-codegen-extra-tags: { validate: 'omitempty,bcp47_language_tag,max=35' } }
        id: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: required } }
        uploadId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: required } }
    Scan:
      type: object
      required: [text, creditsCharged]
      properties:
        text: { type: string }
        creditsCharged: { type: integer }
    PhotoLabel:
      type: object
      required: [category, description]
      properties:
        category: { type: string, enum: [person, place, animal, object], x-oapi-codegen-extra-tags: { validate: oneof=person place animal object } }
        description: { type: string, x-oapi-codegen-extra-tags: { validate: 'required,max=500' } }
    PhotoAnalysis:
      type: object
      required: [id, photo, modelId, summary, labels, creditsCharged, createdAt]
      properties:
        id: { type: string, format: uuid }
        photo: { $ref: '#/components/schemas/Upload' }
        modelId: { type: string }
        summary: { type: string }
        labels: { type: array, items: { $ref: '#/components/schemas/PhotoLabel' } }
        creditsCharged: { type: integer }
        createdAt: { type: string, format: date-time }

    # Media jobs and the library
    JobType: { type: string, enum: [image, image_edit, video, music, sfx] }
    JobStatus: { type: string, enum: [queued, running, succeeded, failed, cancelled] }
    ImageSize: { type: string, enum: [square, portrait, landscape] }
    JobParams:
      type: object
      properties:
        size: { $ref: '#/components/schemas/ImageSize' }
        durationSeconds: { type: integer, description: '4 or 8 for video, 10 to 90 for music, 1 to 20 for sfx.' }
    JobRequest:
      type: object
      required: [id, type, modelId, prompt, params]
      properties:
        id: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: required } }
        type: { $ref: '#/components/schemas/JobType' }
        modelId: { type: string, x-oapi-codegen-extra-tags: { validate: required } }
        prompt: { type: string, description: 'At most 4,000 characters. For image_edit, the edit instruction.', x-oapi-codegen-extra-tags: { validate: max=4000 } }
        params: { $ref: '#/components/schemas/JobParams' }
        uploadId: { type: string, format: uuid, x-go-type-skip-optional-pointer: false, description: 'The source image of image_edit, or the optional sample of music.' }
    MediaJob:
      type: object
      required: [id, userId, type, modelId, modelName, prompt, params, status, creditsReserved, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/JobType' }
        modelId: { type: string }
        modelName: { type: string }
        prompt: { type: string }
        params: { $ref: '#/components/schemas/JobParams' }
        uploadId: { type: string, format: uuid, x-go-type-skip-optional-pointer: false }
        inputMediaUrl: { type: string }
        status: { $ref: '#/components/schemas/JobStatus' }
        outputUrl: { type: string }
        thumbnailUrl: { type: string, description: Images only. }
        errorCode: { $ref: '#/components/schemas/ErrorCode' }
        errorMessage: { type: string, description: As the message of an ApiError with errorCode. }
        creditsReserved: { type: integer }
        createdAt: { type: string, format: date-time }
        startedAt: { type: string, format: date-time, x-go-type-skip-optional-pointer: false }
        finishedAt: { type: string, format: date-time, x-go-type-skip-optional-pointer: false }
    MediaJobList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MediaJob' } }
    LibraryFilter: { type: string, enum: [all, image, video, audio, text] }
    LibraryItemType: { type: string, enum: [image, image_edit, video, music, sfx, rewrite, translate, grammar, summarize, find, analysis] }
    LibraryItem:
      type: object
      required: [id, type, title, createdAt]
      properties:
        id: { type: string, format: uuid, description: 'The id of the job, tool run or photo analysis.' }
        type: { $ref: '#/components/schemas/LibraryItemType' }
        title: { type: string }
        excerpt: { type: string, description: The start of a tool result. }
        thumbnailUrl: { type: string, description: For images and photo analyses. }
        videoUrl: { type: string }
        durationSeconds: { type: integer }
        createdAt: { type: string, format: date-time }
    LibraryPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LibraryItem' } }
        nextCursor: { type: string }

    # Voices
    Voice:
      type: object
      description: A preset that each device resolves to one of its installed voices.
      required: [id, name, description, voiceIndex, pitch]
      properties:
        id: { type: string }
        name: { type: object, description: By language code., additionalProperties: { type: string } }
        description: { type: object, description: By language code., additionalProperties: { type: string } }
        voiceIndex: { type: integer, description: 'Index into the installed voices of a language, best first, modulo their count.' }
        pitch: { type: number, format: double, description: 1 is the normal pitch of the installed voice. }
    VoiceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Voice' } }

    # Watch pairing
    PairingRequest:
      type: object
      properties:
        deviceName: { type: string, x-oapi-codegen-extra-tags: { validate: max=100 } }
    Pairing:
      type: object
      required: [userCode, deviceCode, expiresInSeconds, pollIntervalSeconds]
      properties:
        userCode: { type: string, description: Eight consonants that the watch shows. }
        deviceCode: { type: string, description: The secret with which the watch polls. }
        expiresInSeconds: { type: integer }
        pollIntervalSeconds: { type: integer }
    PairingApproval:
      type: object
      required: [userCode]
      properties:
        userCode: { type: string, pattern: '^[A-Za-z]{8}$', description: Case-insensitive., x-oapi-codegen-extra-tags: { validate: 'len=8,alpha' } }
    ApprovedPairing:
      type: object
      required: [deviceName]
      properties:
        deviceName: { type: string }
    PairingPoll:
      type: object
      required: [deviceCode]
      properties:
        deviceCode: { type: string, x-oapi-codegen-extra-tags: { validate: 'required,max=100' } }
    PairingResult:
      type: object
      properties:
        token: { type: string, description: The token of a watch session. Absent until a phone approves. }
