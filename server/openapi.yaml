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
