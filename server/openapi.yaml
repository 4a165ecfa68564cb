openapi: 3.0.3
info:
  title: Galpi API
  version: 1.0.0
  description: Accounts, past papers and backup for the Galpi app.
paths:
  /account:
    delete:
      operationId: deleteAccount
      description: Deletes the account with everything that the server stores for
        it, and signs out every device.
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /auth/request-code:
    post:
      operationId: requestSignInCode
      description: Mails a six-digit code. The response is the same whether or not
        the address has an account.
      parameters:
      - in: header
        name: Accept-Language
        schema:
          type: string
        description: 'The mail''s language: ko or en.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CodeDelivery'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Too Many Requests
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /auth/signout:
    post:
      operationId: signOut
      description: Revokes this device's token. Other devices stay signed in.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /auth/verify:
    post:
      operationId: verifySignInCode
      description: Exchanges a code for this device's token. The first sign-in creates
        the account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerification'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Forbidden
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Too Many Requests
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /backup/changes:
    get:
      operationId: listBackupChanges
      description: Lists the records whose revision is greater than `since`, in revision
        order.
      parameters:
      - in: query
        name: since
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          default: 0
      - in: query
        name: syncEpoch
        schema:
          type: string
          format: uuid
      tags:
      - backup
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BackupChanges'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /backup/chunks/{sha256}:
    get:
      operationId: downloadChunk
      description: Returns one of the user's own chunks.
      parameters:
      - in: path
        name: sha256
        schema:
          type: string
          pattern: ^[0-9a-f]{64}$
        required: true
      tags:
      - backup
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Not Found
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
    put:
      operationId: uploadChunk
      description: Verifies and stores a chunk of at most 4 MiB.
      parameters:
      - in: path
        name: sha256
        schema:
          type: string
          pattern: ^[0-9a-f]{64}$
        required: true
      tags:
      - backup
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Not Found
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Request Entity Too Large
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /backup/chunks/missing:
    post:
      operationId: findMissingChunks
      description: Returns the hashes that the server lacks, which is also how an
        upload resumes.
      tags:
      - backup
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChunkHashes'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChunkHashes'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /backup/documents/{id}:
    put:
      operationId: backup_documents_update
      description: Commits a version of the record. The losing version of a document
        becomes a conflict copy.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9A-Za-z_-]{1,64}$
        required: true
      tags:
      - backup
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BackupCommit'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BackupCommitResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Not Found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Conflict
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Request Entity Too Large
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /backup/folders/{id}:
    put:
      operationId: backup_folders_update
      description: Commits a version of the record. The losing version of a document
        becomes a conflict copy.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9A-Za-z_-]{1,64}$
        required: true
      tags:
      - backup
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BackupCommit'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BackupCommitResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Not Found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Conflict
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Request Entity Too Large
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /backup/omr-sessions/{id}:
    put:
      operationId: backup_omr_sessions_update
      description: Commits a version of the record. The losing version of a document
        becomes a conflict copy.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9A-Za-z_-]{1,64}$
        required: true
      tags:
      - backup
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BackupCommit'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BackupCommitResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Not Found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Conflict
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Request Entity Too Large
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /backup/review-ratings/{id}:
    put:
      operationId: backup_review_ratings_update
      description: Commits a version of the record. The losing version of a document
        becomes a conflict copy.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9A-Za-z_-]{1,64}$
        required: true
      tags:
      - backup
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BackupCommit'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BackupCommitResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Not Found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Conflict
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Request Entity Too Large
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /files/{id}.pdf:
    get:
      operationId: downloadPaper
      description: Returns the PDF of a published paper.
      parameters:
      - in: header
        name: If-Range
        schema:
          type: string
        description: The ETag of an earlier response. If the file has changed, the
          response is 200 with all of it.
      - in: header
        name: Range
        schema:
          type: string
          pattern: ^bytes=[0-9]+-[0-9]*$
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - files
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        '416':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Not Found
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /files/explanations/{id}.pdf:
    get:
      operationId: downloadExplanation
      description: Returns the PDF that explains the answers of a published paper.
      parameters:
      - in: header
        name: If-Range
        schema:
          type: string
        description: The ETag of an earlier response. If the file has changed, the
          response is 200 with all of it.
      - in: header
        name: Range
        schema:
          type: string
          pattern: ^bytes=[0-9]+-[0-9]*$
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - files
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        '416':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Not Found
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /health:
    get:
      operationId: getHealth
      description: Succeeds when PostgreSQL and Redis both respond.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /papers:
    get:
      operationId: listPapers
      description: Lists the published papers, latest year first, with an ETag.
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
      - in: query
        name: category
        schema:
          type: string
          enum:
          - csat
          - koreanHistory
          - mock
          - other
          - psat
        description: |-
          * `csat` - CSAT
          * `mock` - Mock test
          * `koreanHistory` - Korean history
          * `psat` - PSAT
          * `other` - Other
      - in: query
        name: q
        schema:
          type: string
        description: Every word must occur, in any case, in the id, title, year, keywords
          or a name of the category.
      - in: query
        name: year
        schema:
          type: integer
      tags:
      - papers
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Paper'
          description: ''
        '304':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
components:
  schemas:
    AcceptedAnswers:
      type: object
      properties:
        questionNumber:
          type: integer
          minimum: 1
        answers:
          type: array
          items:
            type: integer
          description: Every answer that is correct.
      required:
      - answers
      - questionNumber
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Stable until the account is deleted, and never reused.
        email:
          type: string
      required:
      - email
      - id
    BackupChanges:
      type: object
      properties:
        syncEpoch:
          type: string
          format: uuid
          description: When it changes, the client's revisions are void.
        records:
          type: array
          items:
            $ref: '#/components/schemas/BackupRecord'
        hasMore:
          type: boolean
        usedBytes:
          type: integer
        quotaBytes:
          type: integer
          readOnly: true
      required:
      - hasMore
      - quotaBytes
      - records
      - syncEpoch
      - usedBytes
    BackupCommit:
      type: object
      properties:
        syncEpoch:
          type: string
          format: uuid
        mutationId:
          type: string
          format: uuid
        supersededMutationId:
          type: string
          format: uuid
          description: The losing commit that this version was edited from. Its unedited
            conflict copy moves to Trash.
        baseRevision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: The revision that was edited, or 0 for a new record.
        updatedAt:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: Milliseconds since the Unix epoch.
        metadata:
          type: object
          additionalProperties: {}
          nullable: true
          description: Null deletes the record.
        manifest:
          $ref: '#/components/schemas/Manifest'
      required:
      - baseRevision
      - manifest
      - metadata
      - mutationId
      - syncEpoch
      - updatedAt
    BackupCommitResult:
      type: object
      properties:
        isApplied:
          type: boolean
          description: False when the record holds another version, which the client
            must pull.
        revision:
          type: integer
      required:
      - isApplied
      - revision
    BackupRecord:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/BackupRecordKind'
        id:
          type: string
        revision:
          type: integer
        updatedAt:
          type: integer
        metadata:
          type: object
          additionalProperties: {}
          nullable: true
          description: Null when the record is deleted.
        manifest:
          $ref: '#/components/schemas/Manifest'
      required:
      - id
      - kind
      - manifest
      - metadata
      - revision
      - updatedAt
    BackupRecordKind:
      enum:
      - folder
      - document
      - omrSession
      - reviewRating
      type: string
      description: |-
        * `folder` - Folder
        * `document` - Document
        * `omrSession` - Omr Session
        * `reviewRating` - Review Rating
    ChunkHashes:
      type: object
      properties:
        hashes:
          type: array
          items:
            type: string
            pattern: ^[0-9a-f]{64}$
          maxItems: 15000
      required:
      - hashes
    CodeDelivery:
      type: object
      properties:
        resendAfterSeconds:
          type: integer
        expiresInSeconds:
          type: integer
      required:
      - expiresInSeconds
      - resendAfterSeconds
    CodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    CodeVerification:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    Error:
      type: object
      description: The body of every error response.
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: For developers. Clients choose their own text from `code`.
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: Messages by field name. The path of a nested field is joined
            with dots.
        retryAfterSeconds:
          type: integer
      required:
      - code
      - message
    ErrorCode:
      enum:
      - invalid_request
      - invalid_code
      - code_expired
      - not_authenticated
      - permission_denied
      - not_found
      - missing_chunks
      - sync_epoch_mismatch
      - quota_exceeded
      - throttled
      - server_error
      - service_unavailable
      type: string
      description: |-
        * `invalid_request` - The request is malformed or a field is invalid.
        * `invalid_code` - The sign-in code is incorrect.
        * `code_expired` - The address has no live sign-in code: it expired, was used or has no attempts left.
        * `not_authenticated` - The token is missing or revoked.
        * `permission_denied` - The account is disabled or lacks permission.
        * `not_found` - The resource does not exist.
        * `missing_chunks` - The manifest lists a chunk that has not been uploaded.
        * `sync_epoch_mismatch` - The backup was reset or restored since the client last synced.
        * `quota_exceeded` - The account's backup storage is full.
        * `throttled` - A rate limit was exceeded.
        * `server_error` - The server failed unexpectedly.
        * `service_unavailable` - The database or the task queue is unreachable.
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Manifest:
      type: object
      properties:
        version:
          type: integer
          maximum: 9007199254740991
          minimum: 1
          format: int64
        entries:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
              pattern: ^[0-9a-f]{64}$
            minItems: 1
          description: Ordered chunk hashes by name.
      required:
      - entries
      - version
    PageRange:
      type: object
      description: An inclusive range of 1-based page numbers.
      properties:
        firstPage:
          type: integer
          minimum: 1
        lastPage:
          type: integer
          minimum: 1
      required:
      - firstPage
      - lastPage
    Paper:
      type: object
      description: A published paper. An optional field is omitted when the paper
        has no value for it.
      properties:
        id:
          type: string
        title:
          type: string
        category:
          $ref: '#/components/schemas/PaperCategory'
        year:
          type: integer
        questionCount:
          type: integer
        choiceCount:
          type: integer
        answerKey:
          type: array
          items:
            type: integer
          nullable: true
          description: One correct answer per question.
        fileUrl:
          type: string
          description: A path on this server.
        sizeBytes:
          type: integer
        fileSha256:
          type: string
        keywords:
          type: string
          description: More words that `q` matches.
        questionPoints:
          type: array
          items:
            type: number
            format: double
        acceptedAnswers:
          type: array
          items:
            $ref: '#/components/schemas/AcceptedAnswers'
          description: The questions that have more than one correct answer.
        numericQuestionNumbers:
          type: array
          items:
            type: integer
          description: The questions whose answer is from 0 to 999.
        durationMinutes:
          type: integer
        pageRanges:
          type: array
          items:
            $ref: '#/components/schemas/PageRange'
          description: This paper's pages, when the file holds several electives or
            forms.
        explanationFileUrl:
          type: string
        explanationSizeBytes:
          type: integer
        explanationFileSha256:
          type: string
      required:
      - answerKey
      - category
      - choiceCount
      - fileUrl
      - id
      - questionCount
      - sizeBytes
      - title
      - year
    PaperCategory:
      enum:
      - csat
      - mock
      - koreanHistory
      - psat
      - other
      type: string
      description: |-
        * `csat` - CSAT
        * `mock` - Mock test
        * `koreanHistory` - Korean history
        * `psat` - PSAT
        * `other` - Other
    Session:
      type: object
      properties:
        token:
          type: string
        account:
          $ref: '#/components/schemas/Account'
      required:
      - account
      - token
  securitySchemes:
    tokenAuth:
      type: apiKey
      in: header
      name: Authorization
      description: Token-based authentication with required prefix "Token"
