from io import BytesIO

from PIL import Image


def encode_test_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_image(size=(40, 30), image_format="JPEG", mode="RGB", color="red", **options):
    return encode_test_image(Image.new(mode, size, color), image_format, **options)
