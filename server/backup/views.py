from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from django_sendfile import sendfile
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_device_token
from backup.changes import list_changes
from backup.chunks import find_missing_hashes, store_chunk
from backup.models import MAX_CHUNK_BYTES, Chunk, RecordKind
from backup.records import commit_record
from backup.serializers import (
    BackupChangesSerializer,
    BackupCommitResultSerializer,
    BackupCommitSerializer,
    ChangesQuerySerializer,
    ChunkHashesSerializer,
)
from common.schema import describe_errors

CHUNK_MEDIA_TYPE = "application/octet-stream"


class MissingChunksView(APIView):
    @extend_schema(
        operation_id="findMissingChunks",
        request=ChunkHashesSerializer,
        responses={200: ChunkHashesSerializer, **describe_errors(400, 401)},
    )
    def post(self, request: Request) -> Response:
        """Returns the hashes that the server lacks, which is also how an upload resumes."""
        serializer = ChunkHashesSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        missing_hashes = find_missing_hashes(get_device_token(request).user, serializer.validated_data["hashes"])
        return Response(ChunkHashesSerializer({"hashes": missing_hashes}).data)


class ChunkView(APIView):
    @extend_schema(
        operation_id="downloadChunk",
        responses={(200, CHUNK_MEDIA_TYPE): OpenApiTypes.BINARY} | describe_errors(401, 404),
    )
    def get(self, request: Request, sha256: str) -> HttpResponse:
        """Returns one of the user's own chunks."""
        chunk = get_object_or_404(Chunk, backup_id=get_device_token(request).user_id, sha256=sha256)
        # sendfile's own 404 would reveal the absolute path.
        if not chunk.has_complete_file():
            raise NotFound
        response: HttpResponse = sendfile(request, chunk.file.path, mimetype=CHUNK_MEDIA_TYPE)
        response["Cache-Control"] = "no-store"
        return response

    @extend_schema(
        operation_id="uploadChunk",
        request={CHUNK_MEDIA_TYPE: OpenApiTypes.BINARY},
        responses={204: None, **describe_errors(400, 401, 404, 413)},
    )
    def put(self, request: Request, sha256: str) -> Response:
        """Verifies and stores a chunk of at most 4 MiB."""
        content = request.stream.read(MAX_CHUNK_BYTES + 1) if request.stream else b""
        store_chunk(get_device_token(request).user, sha256, content)
        return Response(status=status.HTTP_204_NO_CONTENT)


class RecordView(APIView):
    @extend_schema(
        request=BackupCommitSerializer,
        responses={200: BackupCommitResultSerializer, **describe_errors(400, 401, 404, 409, 413)},
    )
    def put(self, request: Request, kind: RecordKind, id: str) -> Response:
        """Commits a version of the record. The losing version of a document becomes a conflict copy."""
        serializer = BackupCommitSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        mutation = commit_record(get_device_token(request).user, kind, id, serializer.save())
        return Response(BackupCommitResultSerializer(mutation).data)


class ChangesView(APIView):
    @extend_schema(
        operation_id="listBackupChanges",
        parameters=[ChangesQuerySerializer],
        responses={200: BackupChangesSerializer, **describe_errors(400, 401)},
    )
    def get(self, request: Request) -> Response:
        """Lists the records whose revision is greater than `since`, in revision order."""
        serializer = ChangesQuerySerializer(data=request.query_params)
        serializer.is_valid(raise_exception=True)
        page = list_changes(get_device_token(request).user, **serializer.validated_data)
        return Response(BackupChangesSerializer(page).data, headers={"Cache-Control": "no-store"})
