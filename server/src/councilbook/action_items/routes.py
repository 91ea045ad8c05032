from fastapi import APIRouter

router = APIRouter(tags=["action_items"])
