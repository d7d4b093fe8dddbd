from django.db import models


class Publication(models.Model):
    """The published `directory.json`, serialized and compressed once, at import.

    The table has one row, so a request reads either the previous directory or the new one.
    """

    SINGLETON_ID = 1

    id = models.PositiveSmallIntegerField(primary_key=True)
    version = models.CharField(max_length=64)
    updated_at = models.DateTimeField()
    body = models.BinaryField()
    gzip_body = models.BinaryField()

    class Meta:
        constraints = [models.CheckConstraint(condition=models.Q(id=1), name="single_publication")]

    def __str__(self) -> str:
        return self.version
