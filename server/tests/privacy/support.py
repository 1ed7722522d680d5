def list_stored_files(storage_directory):
    files = (path for path in storage_directory.rglob("*") if path.is_file())
    return {str(path.relative_to(storage_directory)) for path in files}
