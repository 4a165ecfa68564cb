import hashlib
import uuid


def hash_content(content):
    return hashlib.sha256(content).hexdigest()


def put_chunk(client, content, sha256=None):
    path = f"/backup/chunks/{sha256 or hash_content(content)}"
    return client.put(path, content, content_type="application/octet-stream")


def find_missing(client, *contents):
    hashes = [hash_content(content) for content in contents]
    return client.post("/backup/chunks/missing", {"hashes": hashes}, "json").json()["hashes"]


def get_changes(client, **query):
    return client.get("/backup/changes", query).json()


def build_manifest(content=None):
    return {"version": 1, "entries": {"structure": [hash_content(content)]} if content else {}}


def put_record(client, path, metadata, **fields):
    body = {
        "syncEpoch": get_changes(client)["syncEpoch"],
        "mutationId": str(uuid.uuid4()),
        "baseRevision": 0,
        "updatedAt": 1000,
        "metadata": metadata,
        "manifest": build_manifest(),
    }
    return client.put(f"/backup/{path}", body | fields, "json")


def put_document(client, content, **fields):
    """Uploads `content` and commits it as the document with id `note`."""
    put_chunk(client, content)
    defaults = {"metadata": {"title": "Note"}, "manifest": build_manifest(content)}
    return put_record(client, "documents/note", **defaults | fields)


def get_manifests_by_title(client):
    records = get_changes(client)["records"]
    return {record["metadata"]["title"]: record["manifest"] for record in records if record["metadata"]}
